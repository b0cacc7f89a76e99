import { themes, tones } from '../../theme';
import { SAFETY_BANDS } from '../../utils/safetyBands';

const SURFACES = [
  'surfacePage',
  'surfaceRaised',
  'surfaceInset',
  'surfaceSelected',
];
const TEXT_COLORS = [
  'contentPrimary',
  'contentSecondary',
  'contentTertiary',
  'contentAccent',
  'statusPositive',
  'statusCaution',
  'statusCritical',
  'statusInformation',
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...Object.values(tones).flatMap(({ content, surface }) => [
    [content, surface],
    ['contentSecondary', surface],
  ]),
  ...SAFETY_BANDS.map(band => [band.digitColor, band.fillColor]),
  ['contentOnFill', 'actionPrimary'],
  ['contentOnFill', 'statusCritical'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('all %s text meets WCAG AA contrast', scheme => {
  const { colors } = themes[scheme];

  const failingPairs = TEXT_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5
  );

  expect(failingPairs).toEqual([]);
});

test('both themes define the same color tokens', () => {
  expect(Object.keys(themes.dark.colors)).toEqual(
    Object.keys(themes.light.colors)
  );
});
