import { useEffect, useRef, useState } from 'react';

const SAMPLE_INTERVAL_MS = 200;
const DARK_COLOR = '#0F172A';
const LIGHT_COLOR = '#FFFFFF';
const MIN_LIGHT_LUMA = 150;

function getBackgroundColor(element) {
  const channels = getComputedStyle(element)
    .backgroundColor.match(/[\d.]+/g)
    .map(Number);
  const [red, green, blue, alpha = 1] = channels;
  return { luma: 0.299 * red + 0.587 * green + 0.114 * blue, alpha };
}

function getContrastColor(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const background = document
    .elementsFromPoint(x + width / 2, y + height / 2)
    .map(getBackgroundColor)
    .find(({ alpha }) => alpha === 1);
  return background?.luma < MIN_LIGHT_LUMA ? LIGHT_COLOR : DARK_COLOR;
}

/**
 * Returns `[ref, color]`, where `color` contrasts with what the app draws behind the element.
 * The background is sampled because expo-status-bar does nothing in a browser.
 */
export function useContrastColor() {
  const elementRef = useRef(null);
  const [color, setColor] = useState(DARK_COLOR);
  useEffect(() => {
    const sampleBackground = () => {
      if (elementRef.current) setColor(getContrastColor(elementRef.current));
    };
    const intervalId = setInterval(sampleBackground, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return [elementRef, color];
}
