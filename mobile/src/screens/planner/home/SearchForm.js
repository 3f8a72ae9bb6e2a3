import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { updateQuery } from '../../../stores/queryStore';
import PreferenceSwitch from '../options/PreferenceSwitch';
import WheelchairSwitch from '../options/WheelchairSwitch';
import PlaceField from './PlaceField';
import TimeField from './TimeField';

export default function SearchForm({ from, to, onEditPlace, onSearch }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.form}>
      <View style={styles.places}>
        <PlaceField field="from" place={from} onPress={onEditPlace} />
        <PlaceField field="to" place={to} onPress={onEditPlace} />
        <IconButton
          raised
          icon="swap-vertical"
          color="primaryText"
          label={t('planner.swap')}
          onPress={() => updateQuery({ from: to, to: from })}
          style={styles.swap}
        />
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
  swap: { position: 'absolute', end: 10 },
});
