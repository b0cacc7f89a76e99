// Serif styles select their weight by font file: with `fontWeight`, iOS would
// synthesize one. The default digits of the serif are old-style.
const createSerifStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['lining-nums'],
});

export const typography = {
  display: createSerifStyle('CormorantGaramond_500Medium', 34, 39),
  title: createSerifStyle('CormorantGaramond_500Medium', 28, 33),
  heading: createSerifStyle('CormorantGaramond_600SemiBold', 21, 26),
  score: {
    fontSize: 36,
    lineHeight: 42,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  section: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  barTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.9,
    textTransform: 'uppercase',
  },
};
