import { StyleSheet, Text, TextInput } from 'react-native';
import { subscribeToKeys, usePreviewStore } from '../previewStore';

/** A browser has no text size setting, so this scales `Component` as React Native does. */
function addFontScaling(Component) {
  return function ScaledComponent({ maxFontSizeMultiplier = Infinity, style, ...props }) {
    const fontScale = usePreviewStore((state) => Math.min(state.fontScale, maxFontSizeMultiplier));
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const scaledFont = {
      fontSize: fontSize * fontScale,
      lineHeight: lineHeight && lineHeight * fontScale,
    };
    return <Component style={[style, scaledFont]} {...props} />;
  };
}

export const textScaling = {
  Text: addFontScaling(Text),
  TextInput: addFontScaling(TextInput),
  getFontScale: () => usePreviewStore.getState().fontScale,
  subscribe: (onMaybeChanged) => subscribeToKeys(['fontScale'], onMaybeChanged),
};
