import { useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { getFontFamily, getMinLineHeight } from '../i18n/fonts';
import { useLanguage } from '../i18n/useLanguage';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { TEXT_VARIANTS } from '../theme/textVariants';
import { useTheme } from '../theme/useTheme';

const FIRST_STRONG_ISOLATE = '\u2068';
const RIGHT_TO_LEFT_MARK = '\u200F';

/** A sentence that starts with an interpolated Dutch name would otherwise run left to right. */
function markRightToLeft(text) {
  const startsWithValue = typeof text === 'string' && text.startsWith(FIRST_STRONG_ISOLATE);
  return startsWithValue ? RIGHT_TO_LEFT_MARK + text : text;
}

/** `color` is a theme token name; `tabular` gives times and prices fixed-width digits. */
export default function Typography({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align = 'start',
  tabular = false,

  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const { tag, isRightToLeft } = useLanguage();
  const { Text } = useDevice().textScaling;
  const containerMaxFontScale = useContext(MaxFontScaleContext);
  const { fontSize, lineHeight, maxFontScale } = TEXT_VARIANTS[variant];
  const fontFamily = getFontFamily(tag, weight, children);
  const font = {
    fontSize,
    lineHeight: Math.max(lineHeight, getMinLineHeight(fontFamily, fontSize)),
    fontFamily,
    color: colors[color],
  };
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, containerMaxFontScale)}
      style={[styles.text, styles[align], font, tabular && styles.tabular, style]}
      {...textProps}
    >
      {isRightToLeft ? markRightToLeft(children) : children}
    </Text>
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
