import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';

/** Lays its children out in the language's direction, with no app restart. */
export default function DirectionView({ style, ...viewProps }) {
  const { direction } = useLanguage();
  return <View dir={direction} style={[styles.container, { direction }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
