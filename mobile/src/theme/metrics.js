export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 56;
export const RADIUS = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export function getCardShadow(colors) {
  return `0 1px 6px ${colors.shadow}`;
}
