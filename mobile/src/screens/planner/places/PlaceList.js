import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import {
  getPlaceKey,
  includesPlace,
  toggleFavourite,
  useSavedPlacesStore,
} from '../../../stores/savedPlacesStore';
import { MaxFontScaleContext } from '../../../theme/MaxFontScaleContext';

// Dutch names are long compound words, and share their line with a button.
const MAX_FONT_SCALE = 1.7;
const ICON_BY_KIND = {
  town: 'business-outline',
  landmark: 'flag-outline',
  street: 'trail-sign-outline',
  postcode: 'mail-outline',
};

export default function PlaceList({ places, onSelect }) {
  const { t } = useTranslation();
  const favourites = useSavedPlacesStore((state) => state.favourites);
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <ListGroup>
        {places.map((place) => {
          const isFavourite = includesPlace(favourites, place);
          const starLabel = isFavourite
            ? t('placeSearch.removePlace', { place: place.label })
            : t('placeSearch.addFavourite', { place: place.label });
          return (
            <ListRow
              key={place.id ?? getPlaceKey(place)}
              testID="place-row"
              icon={ICON_BY_KIND[place.kind] ?? place.modes?.[0] ?? 'location-outline'}
              tone={place.kind === 'station' ? 'info' : 'neutral'}
              title={place.label}
              subtitle={[place.kind && t(`placeKinds.${place.kind}`), place.town]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onSelect(place)}
              action={
                <IconButton
                  icon={isFavourite ? 'star' : 'star-outline'}
                  color={isFavourite ? 'accentIcon' : 'outline'}
                  label={starLabel}
                  onPress={() => toggleFavourite(place)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </MaxFontScaleContext>
  );
}
