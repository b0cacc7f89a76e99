const FULL_TEST_LEVELS = {
  porosity: 'medium',
  elasticity: 'medium',
  density: 'medium',
};

/** Scans generated photos. The fixed analyzer finds 3A, fine, low damage. */
async function createScan(api, photoCount = 1) {
  const photoUrls = [];
  while (photoUrls.length < photoCount) {
    photoUrls.push((await api.uploadPhoto('scan')).url);
  }
  return api.post('/scans', { photoUrls });
}

/**
 * Gives a shopper a complete hair profile and resolves to it. `features`
 * overrides any of the six values; a test's value may be 'unknown'.
 */
async function createHairProfile(api, features = {}) {
  const {
    curlPattern = '3A',
    thickness = 'fine',
    damage = 'low',
    ...testLevels
  } = { ...FULL_TEST_LEVELS, ...features };

  for (const [type, value] of Object.entries(testLevels)) {
    await api.post('/hair-tests', { type, value });
  }
  const scan = await createScan(api);
  await api.patch(`/scans/${scan.id}`, { curlPattern, thickness, damage });
  return api.get('/profile');
}

module.exports = { createHairProfile, createScan };
