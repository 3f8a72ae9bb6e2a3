// As in the systems' own text styles, large variants grow less than body text.
export const TEXT_VARIANTS = {
  countdown: { fontSize: 64, lineHeight: 68, weight: 'bold', maxFontScale: 1.2 },
  hero: { fontSize: 28, lineHeight: 34, weight: 'bold', maxFontScale: 1.3 },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold', maxFontScale: 1.6 },
  header: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxFontScale: 1.8 },
  label: { fontSize: 15, lineHeight: 20, weight: 'semibold', maxFontScale: 2 },
  body: { fontSize: 15, lineHeight: 20, weight: 'regular', maxFontScale: 2 },
  detail: { fontSize: 13, lineHeight: 18, weight: 'regular', maxFontScale: 2 },
  tag: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxFontScale: 2 },
};
