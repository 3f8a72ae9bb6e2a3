import { MAX_PLACE_QUERY_LENGTH, MIN_PLACE_QUERY_LENGTH } from '@perron/rules/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import TextField from '../../../components/TextField';
import Typography from '../../../components/Typography';
import { usePermission } from '../../../hooks/usePermission';
import { CURRENT_LOCATION } from '../../../stores/queryStore';
import { choosePlace } from './choosePlace';
import { NAMED_PLACES } from './namedPlaces';
import PlaceMatches from './PlaceMatches';
import SavedPlaces from './SavedPlaces';

export default function PlaceSearchScreen({ navigation, route }) {
  const { field } = route.params;
  const { t } = useTranslation();
  const locationPermission = usePermission('location');
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const isJourneyEnd = !NAMED_PLACES.includes(field);

  function selectPlace(place) {
    choosePlace(field, place);
    navigation.goBack();
  }

  async function selectCurrentLocation() {
    if ((await locationPermission.requestPermission()) === 'granted') selectPlace(CURRENT_LOCATION);
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      color="outline"
      label={t('common.clear')}
      onPress={() => setTypedText('')}
    />
  );
  const header = (
    <ScreenHeader title={t(`placeFields.${field}`)} onBack={navigation.goBack}>
      <TextField
        autoFocus
        hideLabel
        icon="search"
        label={t('placeSearch.placeholder')}
        placeholder={t('planner.search')}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
        trailing={typedText !== '' && clearButton}
      />
    </ScreenHeader>
  );

  if (searchText.length >= MIN_PLACE_QUERY_LENGTH) {
    return (
      <Screen header={header}>
        <PlaceMatches searchText={searchText} onSelect={selectPlace} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Typography variant="detail" color="muted">
        {t('placeSearch.placeholder')}
      </Typography>
      <ListGroup>
        {isJourneyEnd && locationPermission.status !== 'denied' && (
          <ListRow
            icon="locate"
            tone="success"
            title={t('planner.currentLocation')}
            onPress={selectCurrentLocation}
          />
        )}
        <ListRow
          icon="map-outline"
          tone="success"
          title={t('placeSearch.pickOnMap')}
          onPress={() => navigation.navigate('MapPicker', { field })}
        />
      </ListGroup>
      {isJourneyEnd && (
        <SavedPlaces
          onSelect={selectPlace}
          onSetNamedPlace={(name) => navigation.push('PlaceSearch', { field: name })}
        />
      )}
    </Screen>
  );
}
