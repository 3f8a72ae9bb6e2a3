import { Text } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { layOutLabels, sortByLabelPriority } from './labelLayout';

const FONT_SIZE = 12;
const LINE_HEIGHT = 16;
// SVG text and marker views cannot be measured before they are drawn, so sizes are estimated.
const CHARACTER_WIDTH = 7;
const MARKER_SIZE = 30;

function getMarkerBox({ x, y, anchor }) {
  const offsetY = anchor === 'bottom' ? MARKER_SIZE : MARKER_SIZE / 2;
  return { x: x - MARKER_SIZE / 2, y: y - offsetY, width: MARKER_SIZE, height: MARKER_SIZE };
}

export default function SvgMapLabels({ markers, size }) {
  const { colors } = useTheme();
  const labels = sortByLabelPriority(markers).map((marker) => ({
    text: marker.label,
    color: marker.emphasized ? colors.text : colors.muted,
    anchorBox: getMarkerBox(marker),
    width: marker.label.length * CHARACTER_WIDTH,
    height: LINE_HEIGHT,
  }));
  const pinBoxes = markers
    .filter((marker) => marker.emphasized || marker.onPress)
    .map(getMarkerBox);
  const viewBox = { x: 0, y: 0, width: size.width, height: size.height };

  return layOutLabels(labels, pinBoxes, viewBox).map(({ text, color, box }) => (
    <Text
      key={text}
      x={box.x}
      y={box.y + FONT_SIZE}
      fill={color}
      fontFamily="inter-semibold"
      fontSize={FONT_SIZE}
    >
      {text}
    </Text>
  ));
}
