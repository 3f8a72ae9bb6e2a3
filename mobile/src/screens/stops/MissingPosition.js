import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import { usePermission } from '../../hooks/usePermission';

const LOCATION_QUERIES = { queryKey: ['location'] };

/** Stands in for the map while the phone has no position: waiting, not allowed, or no fix. */
export default function MissingPosition() {
  const { t } = useTranslation();

  const queryClient = useQueryClient();
  const isLocating = useIsFetching(LOCATION_QUERIES) > 0;
  const { isGranted, allowPermission } = usePermission('location');

  if (isLocating) return <Skeleton />;
  if (isGranted) {
    return (
      <ErrorState
        error={{ code: 'position_unavailable' }}
        onRetry={() => queryClient.invalidateQueries(LOCATION_QUERIES)}
      />
    );
  }

  return (
    <EmptyState
      icon="location-outline"
      title={t('onboarding.locationTitle')}
      message={t('onboarding.locationReason')}
      action={{ label: t('onboarding.locationAllow'), onPress: allowPermission }}
    />
  );
}
