/** Pairs of colour token names that meet WCAG AA contrast in both themes. */
export const TONES = {
  neutral: { background: 'fill', foreground: 'muted' },
  success: { background: 'primaryTint', foreground: 'primaryText' },
  warning: { background: 'accentTint', foreground: 'accentText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  info: { background: 'infoTint', foreground: 'infoText' },
};
