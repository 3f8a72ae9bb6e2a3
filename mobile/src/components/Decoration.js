import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../theme/useFontScale';

const MIN_REGULAR_SCREEN_WIDTH = 360;

/** Wraps a picture beside a text. It is omitted with large text, or if `omitWhenNarrow` applies. */
export default function Decoration({ omitWhenNarrow = false, children }) {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;
  return isLargeText || (omitWhenNarrow && isNarrow) ? null : children;
}
