import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { refreshTickets } from '../../api/tickets';
import SessionExpiredNotice from '../../components/account/SessionExpiredNotice';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SectionHeader from '../../components/SectionHeader';
import PendingOrderNotice from '../../components/tickets/PendingOrderNotice';
import { groupTicketsByDay } from '../../components/tickets/ticketLists';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsSignedIn } from '../../stores/authStore';
import { GUTTER } from '../../theme/metrics';
import EmptyTicketList from './EmptyTicketList';
import TicketCard from './TicketCard';

export default function TicketList({ period, tickets, query, now, onOpen }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sections = groupTicketsByDay(tickets);

  async function refreshList() {
    setIsRefreshing(true);
    await refreshTickets();
    setIsRefreshing(false);
  }

  const renderDayHeader = ({ section }) => (
    <SectionHeader title={formatDay(section.departAt, now)}>
      {section.key === sections[0].key && period !== 'past' && (
        <Row gap={4}>
          <Icon name="cloud-done-outline" size={16} color="primaryIcon" />
          <Typography variant="detail" color="muted">
            {t('tickets.availableOffline')}
          </Typography>
        </Row>
      )}
    </SectionHeader>
  );

  const renderTicket = ({ item }) => (
    <TicketCard
      ticket={item}
      now={now}
      isEmphasized={period === 'active' && item.id === tickets[0].id}
      onPress={() => onOpen('TicketDetail', { orderId: item.orderId, ticketId: item.id })}
    />
  );

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={renderDayHeader}
      renderItem={renderTicket}
      refreshing={isRefreshing}
      onRefresh={isSignedIn ? refreshList : undefined}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.notices}>
          <SessionExpiredNotice onSignIn={() => onOpen('SignIn')} />
          <PendingOrderNotice onOpen={onOpen} />
        </View>
      }
      ListEmptyComponent={<EmptyTicketList period={period} query={query} onOpen={onOpen} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 6 },
  notices: { gap: 10 },
});
