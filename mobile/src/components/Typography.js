import { Platform, StyleSheet } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { getFontFamily, getMinLineHeight } from '../i18n/fonts';
import { useLanguage } from '../i18n/useLanguage';
import { TEXT_VARIANTS } from '../theme/textVariants';
import { useTheme } from '../theme/useTheme';

/** `color` is a theme token name; `tabular` gives times and prices fixed-width digits. */
export default function Typography({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align = 'start',
  tabular = false,
  maxFontSizeMultiplier = TEXT_VARIANTS[variant].maxFontScale,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { tag } = useLanguage();
  const { Text } = useDevice().textScaling;
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontFamily = getFontFamily(tag, weight, textProps.children);
  const font = {
    fontSize,
    lineHeight: Math.max(lineHeight, getMinLineHeight(fontFamily, fontSize)),
    fontFamily,
    color: colors[color],
  };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, styles[align], font, tabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  // React Native mirrors `left` and `right` in a right-to-left layout; CSS does not.
  start: { textAlign: Platform.select({ native: 'left', default: 'start' }) },
  end: { textAlign: Platform.select({ native: 'right', default: 'end' }) },
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
