import { layOutLabels, overlaps, sortByLabelPriority } from './labelLayout';

export const LABEL_HEIGHT = 18;

// Labels and pins cannot be measured before they are drawn, so their sizes are estimated.
const CHARACTER_WIDTH = 6.8;
const LABEL_PADDING = 10;
const PIN_SIZE = 30;
const DOT_SIZE = 14;

function isPin({ emphasized, onPress, anchor }) {
  return Boolean(emphasized || onPress || anchor === 'bottom');
}

function getMarkerBox(marker) {
  const size = isPin(marker) ? PIN_SIZE : DOT_SIZE;
  const offsetY = marker.anchor === 'bottom' ? size : size / 2;
  return { x: marker.x - size / 2, y: marker.y - offsetY, width: size, height: size };
}

function createLabel(marker) {
  return {
    id: marker.id,
    text: marker.label,
    emphasized: marker.emphasized,
    anchorBox: getMarkerBox(marker),
    width: marker.label.length * CHARACTER_WIDTH + LABEL_PADDING,
    height: LABEL_HEIGHT,
  };
}

/** Gives the labels of `markers` (each with `x` and `y`) a free `box` inside `viewBox`. */
export function positionLabels(markers, viewBox) {
  const labels = sortByLabelPriority(markers).map(createLabel);
  return layOutLabels(labels, markers.map(getMarkerBox), viewBox);
}

/** Returns the ids of the emphasized `markers` (each with `x` and `y`) with room for a label below. */
export function selectLabelledIds(markers) {
  const occupiedBoxes = markers.filter(isPin).map(getMarkerBox);
  const labels = sortByLabelPriority(markers.filter(({ emphasized }) => emphasized)).map(
    createLabel,
  );
  const labelledIds = [];
  for (const { id, anchorBox, width, height } of labels) {
    const x = anchorBox.x + (anchorBox.width - width) / 2;
    const box = { x, y: anchorBox.y + anchorBox.height, width, height };
    if (occupiedBoxes.some((occupiedBox) => overlaps(box, occupiedBox))) continue;
    occupiedBoxes.push(box);
    labelledIds.push(id);
  }
  return labelledIds;
}
