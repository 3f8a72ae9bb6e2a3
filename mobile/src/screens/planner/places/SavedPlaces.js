import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import {
  includesPlace,
  setNamedPlace,
  useSavedPlacesStore,
} from '../../../stores/savedPlacesStore';
import { NAMED_PLACE_ICONS, NAMED_PLACES } from './namedPlaces';
import PlaceList from './PlaceList';

export default function SavedPlaces({ onSelect, onSetNamedPlace }) {
  const { t } = useTranslation();
  const savedPlaces = useSavedPlacesStore();
  const { favourites } = savedPlaces;
  const recents = savedPlaces.recents.filter((place) => !includesPlace(favourites, place));
  return (
    <>
      <ListGroup>
        {NAMED_PLACES.map((name) => {
          const place = savedPlaces[name];
          return (
            <ListRow
              key={name}
              icon={NAMED_PLACE_ICONS[name]}
              title={t(`placeFields.${name}`)}
              subtitle={place?.label ?? t('placeSearch.setPlace')}
              onPress={() => (place ? onSelect(place) : onSetNamedPlace(name))}
              action={
                place && (
                  <IconButton
                    icon="close"
                    color="outline"
                    label={t('placeSearch.removePlace', { place: place.label })}
                    onPress={() => setNamedPlace(name, null)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      {favourites.length > 0 && (
        <>
          <SectionHeader title={t('placeSearch.favourites')} />
          <PlaceList places={favourites} onSelect={onSelect} />
        </>
      )}
      {recents.length > 0 && (
        <>
          <SectionHeader title={t('placeSearch.recent')} />
          <PlaceList places={recents} onSelect={onSelect} />
        </>
      )}
    </>
  );
}
