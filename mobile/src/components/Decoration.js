import { useIsLargeText } from '../theme/useFontScale';

/** Wraps a picture beside a text, and omits it when large text needs the whole width. */
export default function Decoration({ children }) {
  return useIsLargeText() ? null : children;
}
