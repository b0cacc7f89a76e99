const FEATURE_LABELS = {
  curlPattern: 'Curl pattern',
  porosity: 'Porosity',
  density: 'Density',
  thickness: 'Thickness',
  elasticity: 'Elasticity',
  damage: 'Damage',
  chemicallyTreated: 'Coloured or treated',
};

const LEVELS = ['low', 'medium', 'high'];

/** The values of each graded feature, in ascending order. */
export const FEATURE_SCALES = {
  porosity: LEVELS,
  density: LEVELS,
  elasticity: LEVELS,
  thickness: ['fine', 'medium', 'coarse'],
  damage: ['none', ...LEVELS],
};

export const SCANNED_FEATURES = ['curlPattern', 'thickness', 'damage'];

/** The at-home tests, in the order in which they are taken. */
export const TEST_TYPES = ['porosity', 'elasticity', 'density'];

export const CURL_FAMILIES = [
  { number: '1', name: 'Straight', patterns: ['1'] },
  { number: '2', name: 'Wavy', patterns: ['2A', '2B', '2C'] },
  { number: '3', name: 'Curly', patterns: ['3A', '3B', '3C'] },
  { number: '4', name: 'Coily', patterns: ['4A', '4B', '4C'] },
];

export function getCurlFamily(pattern) {
  return CURL_FAMILIES.find(({ patterns }) => patterns.includes(pattern));
}

export function getFeatureLabel(feature) {
  return FEATURE_LABELS[feature];
}

export function getValueLabel(feature, value) {
  if (feature === 'curlPattern') {
    return `Type ${value}`;
  }
  return value[0].toUpperCase() + value.slice(1);
}
