export const TEXT_VARIANTS = {
  countdown: { fontSize: 64, lineHeight: 68, weight: 'bold' },
  hero: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  header: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  label: { fontSize: 15, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  detail: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  tag: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
};
