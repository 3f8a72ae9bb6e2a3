import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ToastCard from './ToastCard';

const TOAST_RENDERERS = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 8} />;
}
