const NO_FLAGS = { curlPattern: false, thickness: false, damage: false };
const SCANNED_VALUES = { curlPattern: '3A', thickness: 'fine', damage: 'low' };

export function buildScanPhoto(overrides) {
  return {
    image: { id: 'image-1', width: 900, height: 1200, signedUrl: '/media/1' },
    hairRegion: [
      [
        [0.5, 0.1],
        [0.9, 0.9],
        [0.1, 0.9],
      ],
    ],
    ...overrides,
  };
}

export function buildScan(overrides) {
  return {
    id: 'scan-1',
    ...SCANNED_VALUES,
    detected: SCANNED_VALUES,
    confidence: { curlPattern: 0.82, thickness: 0.44, damage: 0.67 },
    needsCheck: { ...NO_FLAGS, thickness: true },
    isConfirmed: NO_FLAGS,
    isStyled: false,
    isCurrent: true,
    userCorrected: false,
    photos: [buildScanPhoto()],
    createdAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}

/** `scan` as the server returns it once `values` are confirmed. */
export function buildAnsweredScan(scan, values) {
  const [feature] = Object.keys(values);
  return {
    ...scan,
    ...values,
    needsCheck: { ...scan.needsCheck, [feature]: false },
    isConfirmed: { ...scan.isConfirmed, [feature]: true },
  };
}

const FEATURE_VALUES = {
  ...SCANNED_VALUES,
  porosity: 'high',
  density: 'medium',
  elasticity: 'medium',
};

export function buildHairProfile({ uncheckedFeature, ...overrides } = {}) {
  const profile = {
    id: 'profile-1',
    version: 1,
    cause: 'scan',
    scanId: 'scan-1',
    chemicallyTreated: false,
    createdAt: '2027-01-11T09:00:00Z',
    ...FEATURE_VALUES,
    ...overrides,
  };
  const cards = Object.keys(FEATURE_VALUES).map(feature => ({
    feature,
    value: profile[feature],
    needsCheck: feature === uncheckedFeature,
    guide: {
      title: `Title of ${feature}`,
      meaning: `Meaning of ${feature}`,
      careTips: [`Care of ${feature}`],
      review: null,
    },
  }));
  return { ...profile, cards };
}
