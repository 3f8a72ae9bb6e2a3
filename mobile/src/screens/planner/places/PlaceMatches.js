import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../../api/placeSearch';
import EmptyState from '../../../components/EmptyState';
import QueryContent from '../../../components/QueryContent';
import { usePosition } from '../../../hooks/usePosition';
import PlaceList from './PlaceList';

export default function PlaceMatches({ searchText, onSelect }) {
  const { t } = useTranslation();
  const placeSearch = usePlaceSearch(searchText, usePosition());
  return (
    <QueryContent query={placeSearch}>
      {(places) =>
        places.length > 0 ? (
          <PlaceList places={places} onSelect={onSelect} />
        ) : (
          <EmptyState
            icon="search"
            title={t('placeSearch.noMatchTitle')}
            message={t('placeSearch.noMatch')}
          />
        )
      }
    </QueryContent>
  );
}
