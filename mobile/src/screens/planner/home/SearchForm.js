import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { updateQuery } from '../../../stores/queryStore';
import { useIsLargeText } from '../../../theme/useFontScale';
import PreferenceSwitch from '../options/PreferenceSwitch';
import WheelchairSwitch from '../options/WheelchairSwitch';
import PlaceField from './PlaceField';
import TimeField from './TimeField';

export default function SearchForm({ from, to, onEditPlace, onSearch }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const fieldStyle = !isLargeText && styles.fieldUnderSwap;
  return (
    <Card style={styles.form}>
      <View style={styles.places}>
        <PlaceField field="from" place={from} onPress={onEditPlace} style={fieldStyle} />
        <IconButton
          raised
          icon="swap-vertical"
          color="primaryText"
          label={t('planner.swap')}
          onPress={() => updateQuery({ from: to, to: from })}
          style={isLargeText ? styles.swapBetweenFields : styles.swapOverFields}
        />
        <PlaceField field="to" place={to} onPress={onEditPlace} style={fieldStyle} />
      </View>
      <TimeField />
      <PreferenceSwitch />
      <WheelchairSwitch />
      <Button testID="search-button" icon="search" label={t('planner.search')} onPress={onSearch} />
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { padding: 12, gap: 4 },
  places: { gap: 6, justifyContent: 'center' },
  fieldUnderSwap: { paddingEnd: 56 },
  swapOverFields: { position: 'absolute', end: 10, zIndex: 1 },
  swapBetweenFields: { alignSelf: 'flex-end', marginEnd: 10, marginVertical: -14, zIndex: 1 },
});
