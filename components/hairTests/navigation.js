import { router } from 'expo-router';

import { TEST_TYPES } from '../../utils/hairFeatures';

export function createSequenceHref(testType) {
  return `/hair-tests/${testType}?mode=sequence`;
}

export const TEST_SEQUENCE_HREF = createSequenceHref(TEST_TYPES[0]);

/** Closes the scan and test screens, and shows the profile. */
export function openHairProfile() {
  router.dismissTo('/my-hair?segment=profile');
}
