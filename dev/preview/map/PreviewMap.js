import { View } from 'react-native';

export default function PreviewMap({ style, label }) {
  return <View role="group" aria-label={label} style={[{ backgroundColor: '#F1F3EE' }, style]} />;
}
