import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import { clearRecentSearches, useRecentSearchesStore } from '../../../stores/recentSearchesStore';
import { getPlaceLabel } from '../places/getPlaceLabel';

export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const searches = useRecentSearchesStore((state) => state.searches);
  if (searches.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('planner.recentSearches')}
        action={{ label: t('common.clear'), onPress: clearRecentSearches }}
      />
      <ListGroup>
        {searches.map((search) => (
          <ListRow
            key={search.key}
            testID="recent-search"
            icon="time-outline"
            title={getPlaceLabel(search.to, t)}
            subtitle={t('planner.fromPlace', { place: getPlaceLabel(search.from, t) })}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListGroup>
    </>
  );
}
