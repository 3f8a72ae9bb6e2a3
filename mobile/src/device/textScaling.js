import { Dimensions, Text, TextInput } from 'react-native';

/** The phone's text size setting, and the components that follow it. */
export const textScaling = {
  Text,
  TextInput,
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe(onMaybeChanged) {
    const subscription = Dimensions.addEventListener('change', onMaybeChanged);
    return () => subscription.remove();
  },
};
