import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { useTheme } from '../theme/useTheme';

// These names (the leg modes and the wheelchair) are not looked up in Ionicons.
const MATERIAL_GLYPHS = {
  train: 'train',
  metro: 'subway-variant',
  tram: 'tram',
  bus: 'bus',
  ferry: 'ferry',
  walk: 'walk',
  shared: 'bike',
  wheelchair: 'wheelchair-accessibility',
};
const DIRECTIONAL_NAME = /^(arrow|chevron)-(back|forward)|^(send|log-out|log-in)/;

/** A decorative glyph. `name` is a leg mode, `wheelchair` or an Ionicons name. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  const { isRightToLeft } = useLanguage();
  const Glyph = name in MATERIAL_GLYPHS ? MaterialCommunityIcons : Ionicons;
  return (
    <Glyph
      aria-hidden
      name={MATERIAL_GLYPHS[name] ?? name}
      size={size}
      color={colors[color]}
      style={[isRightToLeft && DIRECTIONAL_NAME.test(name) && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
