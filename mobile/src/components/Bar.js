import { View } from 'react-native';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';

const MAX_FONT_SCALE = 1.4;

/** A View that stays on screen. Its text grows less, so that it leaves room for the content. */
export default function Bar(viewProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
