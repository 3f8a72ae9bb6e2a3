import {
  layOutLabels,
  overlaps,
  sortByLabelPriority,
} from '@perron/mobile/src/device/map/labelLayout';
import { getFontFamily } from '@perron/mobile/src/i18n/fonts';

const LINE_HEIGHT = 16;
const EDGE_MARGIN = 4;
const STOP_RADIUS = 2.5;
const ROUTE_SAMPLE_PIXELS = 6;
const MAX_ROUTE_SAMPLE_COUNT = 400;
const MIN_ZOOM = { station: 9.5, fullStationName: 11, localStop: 13.5 };
// Background labels keep this distance from each other, so that they do not crowd the route.
const BACKGROUND_LABEL_HEIGHT = 30;

function createSquare({ x, y }, size) {
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

function getMarkerBoxes(map) {
  const container = map.getContainer();
  const origin = container.getBoundingClientRect();
  return new Map(
    [...container.querySelectorAll('[data-marker-id]')].map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [element.dataset.markerId, { x: x - origin.x, y: y - origin.y, width, height }];
    }),
  );
}

/** Returns small boxes along `lines`, which keep labels off the route. */
function getRouteBoxes(map, lines) {
  return lines.flatMap((line) => {
    const points = line.points.map((point) => map.latLngToContainerPoint(point));
    return points.slice(1).flatMap((end, index) => {
      const start = points[index];
      const sampleCount = Math.min(
        MAX_ROUTE_SAMPLE_COUNT,
        Math.ceil(start.distanceTo(end) / ROUTE_SAMPLE_PIXELS),
      );
      return Array.from({ length: sampleCount }, (_value, sampleIndex) =>
        createSquare(start.add(end.subtract(start).multiplyBy(sampleIndex / sampleCount)), 1),
      );
    });
  });
}

function getStopText({ label, mode, major }, zoom) {
  if (mode !== 'train') return zoom >= MIN_ZOOM.localStop ? label.replace(/^.*, /, '') : null;
  if (zoom >= MIN_ZOOM.fullStationName) return label;
  return major || zoom >= MIN_ZOOM.station ? label.replace(/ Centraal$/, '') : null;
}

function getBackgroundLabels(map, mapData, markers, palette) {
  const zoom = map.getZoom();
  const bounds = map.getBounds();
  const markerTexts = new Set(markers.map((marker) => marker.label));
  const createLabel = (point, text) => ({
    text,
    font: '11px inter-medium',
    height: BACKGROUND_LABEL_HEIGHT,
    anchorBox: createSquare(map.latLngToContainerPoint(point), STOP_RADIUS * 2),
  });
  const waterLabels = mapData.waterLabels
    .filter((water) => zoom >= water.minZoom)
    .map((water) => ({
      ...createLabel(water, water.label),
      color: palette.mapWaterText,
      isCentered: true,
    }));
  const stopLabels = mapData.stops
    .filter((stop) => bounds.contains([stop.lat, stop.lon]) && !markerTexts.has(stop.label))
    .sort((first, second) => second.major - first.major)
    .map((stop) => ({
      ...createLabel(stop, getStopText(stop, zoom)),
      color: palette.walk,
      hasDot: true,
    }))
    .filter((label) => label.text);
  return [...waterLabels, ...stopLabels];
}

function drawLabel(context, { text, font, color, box, anchorBox, hasDot, isCentered }, palette) {
  const middleY = box.y + box.height / 2;
  Object.assign(context, { font, fillStyle: color, strokeStyle: palette.mapLand });
  if (!isCentered) context.strokeText(text, box.x, middleY);
  context.fillText(text, box.x, middleY);
  if (!hasDot) return;
  context.fillStyle = palette.outline;
  context.beginPath();
  context.arc(anchorBox.x + STOP_RADIUS, anchorBox.y + STOP_RADIUS, STOP_RADIUS, 0, 2 * Math.PI);
  context.fill();
}

/** Redraws `canvas` with as many labels as fit in the view of `map` without a collision. */
export function drawLabels(
  canvas,
  map,
  { mapData, lines, markers, palette, languageTag, padding = {} },
) {
  const { x: width, y: height } = map.getSize();
  Object.assign(canvas, { width: width * devicePixelRatio, height: height * devicePixelRatio });
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);
  Object.assign(context, { textBaseline: 'middle', lineJoin: 'round', lineWidth: 3 });

  const markerBoxes = getMarkerBoxes(map);
  const markerLabels = sortByLabelPriority(markers).map(({ id, label, emphasized, onPress }) => ({
    text: label,
    font:
      emphasized || onPress
        ? `12px ${getFontFamily(languageTag, 'semibold', label)}`
        : `11px ${getFontFamily(languageTag, 'medium', label)}`,
    color: emphasized || onPress ? palette.text : palette.muted,
    height: LINE_HEIGHT,
    anchorBox: markerBoxes.get(String(id)),
  }));
  const obstacleBoxes = [...markerBoxes.values(), ...getRouteBoxes(map, lines)];
  const isUncovered = ({ anchorBox }) => !obstacleBoxes.some((box) => overlaps(anchorBox, box));
  const backgroundLabels = mapData ? getBackgroundLabels(map, mapData, markers, palette) : [];
  const measuredLabels = [...markerLabels, ...backgroundLabels.filter(isUncovered)].map((label) => {
    context.font = label.font;
    return { ...label, width: context.measureText(label.text).width };
  });

  const { top = 0, bottom = 0 } = padding;
  const viewBox = {
    x: EDGE_MARGIN,
    y: top,
    width: width - 2 * EDGE_MARGIN,
    height: height - top - bottom,
  };
  layOutLabels(measuredLabels, obstacleBoxes, viewBox).forEach((label) =>
    drawLabel(context, label, palette),
  );
}
