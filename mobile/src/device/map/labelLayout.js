const LABEL_GAP = 4;

export function overlaps(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function contains(outer, inner) {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns the boxes right of, left of, below and above `anchorBox`, in order of preference. */
function getCandidateBoxes({ anchorBox, width, height, isCentered }, viewBox) {
  const centeredX = anchorBox.x + (anchorBox.width - width) / 2;
  const centeredY = anchorBox.y + (anchorBox.height - height) / 2;
  if (isCentered) return [{ x: centeredX, y: centeredY, width, height }];
  const clampedX = Math.max(
    viewBox.x,
    Math.min(centeredX, Math.floor(viewBox.x + viewBox.width - width)),
  );
  return [
    { x: anchorBox.x + anchorBox.width + LABEL_GAP, y: centeredY, width, height },
    { x: anchorBox.x - LABEL_GAP - width, y: centeredY, width, height },
    { x: clampedX, y: anchorBox.y + anchorBox.height + LABEL_GAP, width, height },
    { x: clampedX, y: anchorBox.y - LABEL_GAP - height, width, height },
  ];
}

/**
 * Gives each of `labels` (`{ text, anchorBox, width, height }`, most important first) a `box`
 * inside `viewBox` that overlaps no other label and none of `obstacleBoxes`. Omits a label that
 * fits nowhere or repeats an earlier text. A box is `{ x, y, width, height }`.
 */
export function layOutLabels(labels, obstacleBoxes, viewBox) {
  const occupiedBoxes = [...obstacleBoxes];
  const positionedLabels = [];
  for (const label of labels) {
    const isRepeated = positionedLabels.some(({ text }) => text === label.text);
    if (isRepeated || !overlaps(label.anchorBox, viewBox)) continue;
    const box = getCandidateBoxes(label, viewBox).find(
      (candidate) =>
        contains(viewBox, candidate) &&
        !occupiedBoxes.some((occupied) => overlaps(candidate, occupied)),
    );
    if (box) {
      occupiedBoxes.push(box);
      positionedLabels.push({ ...label, box });
    }
  }
  return positionedLabels;
}

/** Returns the markers that have a label: emphasized ones first, then the topmost first. */
export function sortByLabelPriority(markers) {
  const labelledMarkers = markers.filter((marker) => marker.label).reverse();
  return [
    ...labelledMarkers.filter((marker) => marker.emphasized),
    ...labelledMarkers.filter((marker) => !marker.emphasized),
  ];
}
