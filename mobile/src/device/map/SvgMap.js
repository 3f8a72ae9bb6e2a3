import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { selectVisibleMarkers } from './markerVisibility';
import SvgMapLabels from './SvgMapLabels';
import SvgMapMarker from './SvgMapMarker';
import { createProjection, getBounds, getFitInsets } from './viewport';

const NO_OFFSET = { x: 0, y: 0 };

/** Draws the lines and markers on a plain background that can be dragged, with no map provider. */
export default function SvgMap({
  label,
  fitPoints,
  padding,
  scrollEnabled,
  lines,
  markers,
  onCenterChange,
  style,
}) {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const offset = scrollEnabled ? dragOffset : NO_OFFSET;
  const projection = createProjection(
    getBounds(fitPoints),
    size,
    getFitInsets(fitPoints.length, padding),
  );

  function projectPoint(point) {
    const { x, y } = projection.project(point);
    return { ...point, x: x + offset.x, y: y + offset.y };
  }

  function reportCenter() {
    onCenterChange?.(
      projection.unproject({ x: size.width / 2 - offset.x, y: size.height / 2 - offset.y }),
    );
  }

  const panGesture = Gesture.Pan()
    .enabled(scrollEnabled)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setDragOffset(({ x, y }) => ({ x: x + changeX, y: y + changeY })),
    )
    .onEnd(reportCenter);
  const projectedMarkers = selectVisibleMarkers(markers, projectPoint).map(projectPoint);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        aria-label={label}
        style={[styles.map, { backgroundColor: colors.mapLand }, style]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          {lines.map(({ id, points, color, dashed }) => (
            <Polyline
              key={id}
              points={points
                .map(projectPoint)
                .flatMap(({ x, y }) => [x, y])
                .join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={dashed ? 4 : 5}
              strokeDasharray={dashed ? [1, 8] : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {projectedMarkers.map((marker) => (
          <SvgMapMarker key={marker.id} marker={marker} />
        ))}
        <SvgMapLabels markers={projectedMarkers} size={size} padding={padding} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Geography is never mirrored.
  map: { overflow: 'hidden', direction: 'ltr' },
});
