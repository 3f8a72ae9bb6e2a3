import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTickets } from '../../api/tickets';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import Decoration from '../Decoration';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';
import PendingOrderNotice from './PendingOrderNotice';
import { groupTicketsByPeriod } from './ticketLists';
import { useTicketStatusLabel } from './useTicketStatusLabel';

/** The active ticket, or else the next one, and any unresolved payment. Calls `onOpen(screen, params)`. */
export default function NextTicketCard({ onOpen }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const getStatusLabel = useTicketStatusLabel();
  const styles = useStyles();
  const now = useNow();
  const { active, upcoming } = groupTicketsByPeriod(useTickets().tickets, now);
  const ticket = active[0] ?? upcoming[0];

  return (
    <>
      <PendingOrderNotice onOpen={onOpen} />
      {ticket && (
        <Touchable
          onPress={() => onOpen('TicketDetail', { orderId: ticket.orderId })}
          style={styles.card}
        >
          <Decoration>
            <View style={styles.symbol}>
              <Icon name="qr-code" size={22} color="sign" />
            </View>
          </Decoration>
          <View style={styles.texts}>
            <Typography variant="tag" weight="medium" color="onSignAccent">
              {`${formatDay(ticket.validFrom, now)} · ${getStatusLabel(ticket, now)}`}
            </Typography>
            <Typography variant="label" color="onFill">
              {t('tickets.route', { from: ticket.journey.from.label, to: ticket.journey.to.label })}
            </Typography>
          </View>
          <Icon name="chevron-forward" size={18} color="onFill" />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.sign,
  },
  symbol: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.onFill,
  },
  texts: { flex: 1, gap: 1 },
}));
