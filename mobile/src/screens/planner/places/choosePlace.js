import { updateQuery } from '../../../stores/queryStore';
import { saveRecentPlace, setNamedPlace } from '../../../stores/savedPlacesStore';
import { NAMED_PLACES } from './namedPlaces';

/** `field` is `from`, `to`, `home` or `work`. */
export function choosePlace(field, place) {
  if (NAMED_PLACES.includes(field)) {
    setNamedPlace(field, place);
    return;
  }
  updateQuery({ [field]: place });
  if (!place.isCurrentLocation) saveRecentPlace(place);
}
