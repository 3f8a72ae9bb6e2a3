import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';
import QueryContent from '../../../components/QueryContent';
import { useQueryStore } from '../../../stores/queryStore';
import { getSearchKey, useRecentSearchesStore } from '../../../stores/recentSearchesStore';
import JourneyList from './JourneyList';
import NoJourneys from './NoJourneys';

function useSavedJourneys() {
  const query = useQueryStore();
  const searches = useRecentSearchesStore((state) => state.searches);
  const journeys = searches.find(({ key }) => key === getSearchKey(query))?.journeys ?? [];
  return journeys.filter((journey) => journey.accessible || !query.wheelchair);
}

export default function SearchOutcome({ search, onShowPage, onSelect }) {
  const { t } = useTranslation();
  const savedJourneys = useSavedJourneys();

  if (search.error?.code === 'offline' && savedJourneys.length > 0) {
    const retryAction = {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => search.refetch(),
    };
    return (
      <>
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.noConnection')}
          message={t('results.saved')}
          action={retryAction}
        />
        <JourneyList journeys={savedJourneys} onSelect={onSelect} />
      </>
    );
  }

  return (
    <QueryContent query={search} cardCount={4}>
      {({ journeys, earlier, later, emptyReason }) =>
        journeys.length === 0 ? (
          <NoJourneys reason={emptyReason} />
        ) : (
          <>
            <JourneyList journeys={journeys} onSelect={onSelect} />
            <ButtonRow>
              {earlier && (
                <Button
                  small
                  variant="outline"
                  icon="chevron-up"
                  label={t('results.earlier')}
                  onPress={() => onShowPage(earlier)}
                />
              )}
              {later && (
                <Button
                  small
                  variant="outline"
                  icon="chevron-down"
                  label={t('results.later')}
                  onPress={() => onShowPage(later)}
                />
              )}
            </ButtonRow>
          </>
        )
      }
    </QueryContent>
  );
}
