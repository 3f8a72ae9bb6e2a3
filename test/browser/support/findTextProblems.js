/**
 * Returns one line for each text that is clipped, overflows, overlaps another or breaks within a
 * word, in the open dialog or else the whole page. It runs in the page, so it is self-contained.
 */
export function findTextProblems() {
  const TOLERANCE_PX = 1.5;
  // Map labels are cut off at the edge of the map by design.
  const IGNORED_SELECTOR = '.leaflet-container, .phone-system, .panel, noscript, textarea';
  // Icon glyphs are in the private use area, so they do not match.
  const READABLE_PATTERN = /[\p{L}\p{N}]/u;
  // Chinese, Japanese, Korean and Thai can break between characters, without a space.
  const WORD_PATTERN =
    /\d+([:.,]\d+)+|[[\p{L}\p{M}\p{N}]--[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}]]+/gv;

  function getAncestors({ parentElement }) {
    return parentElement ? [parentElement, ...getAncestors(parentElement)] : [];
  }

  function getLineBoxes(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  }

  function getMatchBoxes(node, match) {
    return getLineBoxes(node, match.index, match.index + match[0].length);
  }

  function isDisplayed(node) {
    // A tab that is not selected stays in the layout, behind the selected one.
    const isBehindSelectedTab = (element) => getComputedStyle(element).zIndex === '-1';
    return (
      READABLE_PATTERN.test(node.data) &&
      node.parentElement.checkVisibility({ visibilityProperty: true }) &&
      !node.parentElement.closest(IGNORED_SELECTOR) &&
      !getAncestors(node).some(isBehindSelectedTab)
    );
  }

  function measureText(node) {
    const ancestors = getAncestors(node).filter((element) => element.clientWidth > 0);
    const scrollIndex = ancestors.findIndex((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return {
      node,
      // A space at the end of a line hangs outside its box, so only other characters are measured.
      boxes: [...node.data.matchAll(/\S+/g)].flatMap((match) => getMatchBoxes(node, match)),
      ancestors,
      unscrolledAncestors: scrollIndex === -1 ? ancestors : ancestors.slice(0, scrollIndex),
      layer: ancestors[scrollIndex] ?? node.parentElement.closest('[role=alert]'),
    };
  }

  // A text box includes the font's line spacing, so this keeps the band that glyphs always fill.
  function getGlyphBand({ top, bottom, height }) {
    return { top: top + height * 0.3, bottom: bottom - height * 0.3 };
  }

  function isOverflowing({ boxes, ancestors }) {
    return ancestors.some((element) => {
      const { left, right } = element.getBoundingClientRect();
      return boxes.some(
        (box) => box.left < left - TOLERANCE_PX || box.right > right + TOLERANCE_PX,
      );
    });
  }

  function isClipped({ boxes, unscrolledAncestors }) {
    return unscrolledAncestors
      .filter((element) => getComputedStyle(element).overflowY === 'hidden')
      .some((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        return boxes.map(getGlyphBand).some((band) => band.top < top || band.bottom > bottom);
      });
  }

  function areIntersecting(first, second) {
    const [firstBand, secondBand] = [first, second].map(getGlyphBand);
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
      Math.min(firstBand.bottom, secondBand.bottom) > Math.max(firstBand.top, secondBand.top)
    );
  }

  function areOverlapping(first, second) {
    return (
      first.layer === second.layer &&
      first.boxes.some((box) => second.boxes.some((otherBox) => areIntersecting(box, otherBox)))
    );
  }

  function findBrokenWords({ node }) {
    // An email address can be longer than any line.
    const text = node.data.replace(/\S+@\S+/g, (address) => ' '.repeat(address.length));
    return [...text.matchAll(WORD_PATTERN)]
      .filter((match) => {
        const [firstBox, ...otherBoxes] = getMatchBoxes(node, match);
        return otherBoxes.some((box) => Math.abs(box.top - firstBox.top) > firstBox.height / 3);
      })
      .map(([word]) => word);
  }

  function hasClippedPlaceholder(input) {
    const context = document.createElement('canvas').getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(input);
    context.font = `${fontSize} ${fontFamily}`;
    return (
      input.checkVisibility() && context.measureText(input.placeholder).width > input.clientWidth
    );
  }

  const root = document.querySelector('[aria-modal]') ?? document.body;
  const texts = [...root.querySelectorAll('*')]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && isDisplayed(node))
    .map(measureText);
  if (texts.length === 0) return ['no text is displayed'];

  return [
    ...texts.filter(isOverflowing).map(({ node }) => `overflows: ${node.data}`),
    ...texts.filter(isClipped).map(({ node }) => `clipped: ${node.data}`),
    ...[...root.querySelectorAll(':placeholder-shown')]
      .filter(hasClippedPlaceholder)
      .map((input) => `clipped: ${input.placeholder}`),
    ...texts.flatMap(findBrokenWords).map((word) => `broken word: ${word}`),
    ...texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        .filter((otherText) => areOverlapping(text, otherText))
        .map((otherText) => `overlap: ${text.node.data} | ${otherText.node.data}`),
    ),
  ];
}
