import { getTicketStatus } from '@perron/rules/tickets';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTickets } from '../../api/tickets';
import DutchTimeNote from '../../components/DutchTimeNote';
import EmptyState from '../../components/EmptyState';
import RefundButton from '../../components/orders/RefundButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Tag from '../../components/Tag';
import { useFullBrightness } from '../../hooks/useFullBrightness';
import { useNow } from '../../hooks/useNow';
import TicketPager from './TicketPager';

export default function TicketDetailScreen({ navigation, route }) {
  const { orderId, ticketId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const tickets = useTickets().tickets.filter((ticket) => ticket.orderId === orderId);
  // The tickets of one order share their validity window and are refunded together.
  const status = tickets.length > 0 ? getTicketStatus(tickets[0], now) : null;
  const hasQrCode = status !== null && status !== 'refunded';
  const helpAction = {
    icon: 'help-circle-outline',
    label: t('help.getHelp'),
    onPress: () => navigation.navigate('Help', { orderId }),
  };

  useFullBrightness(hasQrCode);

  return (
    <Screen
      header={
        <ScreenHeader title={t('tickets.ticket')} onClose={navigation.goBack} action={helpAction} />
      }
    >
      {status ? (
        <TicketPager tickets={tickets} initialTicketId={ticketId} />
      ) : (
        <EmptyState
          icon="ticket-outline"
          title={t('errors.not_found')}
          message={t('tickets.emptyMessage')}
        />
      )}
      {status === 'active' && (
        <Row wrap style={styles.tags}>
          <Tag tone="success" icon="cloud-done-outline" label={t('tickets.availableOffline')} />
          <Tag icon="sunny-outline" label={t('tickets.fullBrightness')} />
        </Row>
      )}
      {status === 'upcoming' && (
        <RefundButton
          orderId={orderId}
          totalCents={tickets.reduce((sum, ticket) => sum + ticket.priceCents, 0)}
          deadline={tickets[0].validFrom}
        />
      )}
      <DutchTimeNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tags: { justifyContent: 'center' },
});
