import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notice from '../Notice';
import { useFareClassLabel } from './useFareClassLabel';

export default function FareClassSummary({ fareClass }) {
  const { t } = useTranslation();
  const getFareClassLabel = useFareClassLabel();
  return (
    <View aria-live="polite" style={styles.summary}>
      <Notice
        tone="success"
        icon="pricetag-outline"
        title={t('person.fareClass')}
        message={getFareClassLabel(fareClass)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: 8 },
});
