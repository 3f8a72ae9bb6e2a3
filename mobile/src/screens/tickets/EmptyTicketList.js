import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import { useAuthStore } from '../../stores/authStore';
import { useTicketStore } from '../../stores/ticketStore';

export default function EmptyTicketList({ period, query, onOpen }) {
  const { t } = useTranslation();
  const status = useAuthStore((state) => state.status);
  const hasSavedTickets = useTicketStore((state) => state.tickets.length > 0);

  if (status === 'signedIn' && !hasSavedTickets && !query.data) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <View>
      <EmptyState
        icon="ticket-outline"
        title={t(`noTickets.${period}`)}
        message={t('tickets.emptyMessage')}
        action={{ label: t('tickets.planJourney'), icon: 'search', onPress: () => onOpen('Plan') }}
      />
      {status === 'signedOut' && (
        <Button
          small
          variant="plain"
          label={t('tickets.signIn')}
          onPress={() => onOpen('SignIn')}
        />
      )}
    </View>
  );
}
