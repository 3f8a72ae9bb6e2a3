import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import Typography from '../Typography';
import SharedEndCards from './SharedEndCards';

/** `from` and `to` are Places. `onOpenMap` receives the one whose map was asked for. */
export default function SharedTransportSection({ from, to, onOpenMap }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  return (
    <View style={styles.section}>
      <Typography role="heading" aria-level={2} variant="label">
        {t('shared.title')}
      </Typography>
      <SharedEndCards kind="origin" place={from} onOpenMap={onOpenMap} />
      <SharedEndCards kind="destination" place={to} onOpenMap={onOpenMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8 },
});
