const LABEL_GAP = 4;

function overlaps(first, second) {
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
function getCandidateBoxes({ anchorBox, width, height, isCentered }) {
  const centeredX = anchorBox.x + (anchorBox.width - width) / 2;
  const centeredY = anchorBox.y + (anchorBox.height - height) / 2;
  if (isCentered) return [{ x: centeredX, y: centeredY, width, height }];
  return [
    { x: anchorBox.x + anchorBox.width + LABEL_GAP, y: centeredY, width, height },
    { x: anchorBox.x - LABEL_GAP - width, y: centeredY, width, height },
    { x: centeredX, y: anchorBox.y + anchorBox.height + LABEL_GAP, width, height },
    { x: centeredX, y: anchorBox.y - LABEL_GAP - height, width, height },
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
    if (positionedLabels.some(({ text }) => text === label.text)) continue;
    const box = getCandidateBoxes(label).find(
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
