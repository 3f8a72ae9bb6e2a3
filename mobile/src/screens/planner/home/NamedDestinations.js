import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Decoration from '../../../components/Decoration';
import IconCircle from '../../../components/IconCircle';
import Typography from '../../../components/Typography';
import { useSavedPlacesStore } from '../../../stores/savedPlacesStore';
import { useFontScale } from '../../../theme/useFontScale';
import { NAMED_PLACE_ICONS, NAMED_PLACES } from '../places/namedPlaces';

const MIN_CARD_WIDTH = 160;

export default function NamedDestinations({ onSelect, onSetNamedPlace }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const savedPlaces = useSavedPlacesStore();
  return (
    <View style={styles.destinations}>
      {NAMED_PLACES.map((name) => {
        const place = savedPlaces[name];
        return (
          <Card
            key={name}
            testID={`${name}-shortcut`}
            onPress={() => (place ? onSelect(place) : onSetNamedPlace(name))}
            style={[styles.destination, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
          >
            <Decoration>
              <IconCircle icon={NAMED_PLACE_ICONS[name]} tone={place ? 'success' : 'neutral'} />
            </Decoration>
            <View style={styles.texts}>
              <Typography weight="medium">{t(`placeFields.${name}`)}</Typography>
              <Typography variant="tag" weight="regular" color="muted">
                {place?.label ?? t('placeSearch.setPlace')}
              </Typography>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  destinations: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  destination: {
    flexGrow: 1,

    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
  },
  texts: { flexShrink: 1 },
});
