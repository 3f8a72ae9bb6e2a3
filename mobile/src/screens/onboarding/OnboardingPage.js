import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../components/Screen';
import LinesDrawing from './LinesDrawing';

export default function OnboardingPage({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: insets.top }} />} footer={footer}>
      <LinesDrawing />
      {children}
    </Screen>
  );
}
