import { getRides } from '@perron/rules/journeys';
import { getTicketStatus } from '@perron/rules/tickets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TravellerSummary from '../../components/account/TravellerSummary';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LegChain from '../../components/journey/LegChain';
import RouteSummary from '../../components/orders/RouteSummary';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Perforation from '../../components/tickets/Perforation';
import { useTicketStatusLabel } from '../../components/tickets/useTicketStatusLabel';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';

const STATUS_TONES = {
  active: 'success',
  upcoming: 'info',
  expired: 'neutral',
  refunded: 'warning',
};

export default function TicketCard({ ticket, now, isEmphasized, onPress }) {
  const { t } = useTranslation();
  const { formatPrice, formatTime } = useFormatters();
  const getStatusLabel = useTicketStatusLabel();
  const styles = useStyles();
  const { journey } = ticket;
  const status = getTicketStatus(ticket, now);
  const fare = `${t(`fareClasses.${ticket.fareClass}`)} · ${formatPrice(ticket.priceCents)}`;
  const actionColor = isEmphasized ? 'onFill' : 'primaryText';
  const spokenLabel = [
    ticket.travellerName,
    t('tickets.route', { from: journey.from.label, to: journey.to.label }),
    t('journey.times', {
      departure: formatTime(journey.departAt),
      arrival: formatTime(journey.arriveAt),
    }),
    getStatusLabel(ticket, now),
    fare,
  ].join(', ');

  return (
    <Card flush aria-label={spokenLabel} onPress={onPress}>
      <View style={styles.section}>
        <Row wrap spread>
          <Row wrap gap={6}>
            <LegChain legs={getRides(journey)} />
            <Typography variant="detail" color="muted">
              {ticket.operatorNames.join(', ')}
            </Typography>
          </Row>
          <Tag
            dot={status === 'active'}
            tone={STATUS_TONES[status]}
            label={getStatusLabel(ticket, now)}
          />
        </Row>
        <RouteSummary journey={journey} />
      </View>
      <Perforation />
      <TravellerSummary
        traveller={{ name: ticket.travellerName, fareClass: ticket.fareClass }}
        detail={fare}
        style={styles.section}
      >
        <Row gap={6} style={[styles.action, isEmphasized && styles.emphasized]}>
          <Icon name="qr-code" size={16} color={actionColor} />
          <Typography variant="label" color={actionColor}>
            {t('common.show')}
          </Typography>
        </Row>
      </TravellerSummary>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 10, paddingHorizontal: 14, paddingVertical: 12 },

  action: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  emphasized: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
