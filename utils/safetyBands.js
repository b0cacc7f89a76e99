export const MAXIMUM_SAFETY_SCORE = 10;

export const SAFETY_BANDS = [
  {
    minimumScore: 8,
    maximumScore: 10,
    label: 'Low concern',
    shape: 'circle',
    fillColor: 'concernLow',
    digitColor: 'contentOnFill',
    textColor: 'statusPositive',
  },
  {
    minimumScore: 5,
    maximumScore: 7,
    label: 'Some concern',
    shape: 'square',
    fillColor: 'concernMedium',
    digitColor: 'contentOnConcernMedium',
    textColor: 'statusCaution',
  },
  {
    minimumScore: 1,
    maximumScore: 4,
    label: 'High concern',
    shape: 'diamond',
    fillColor: 'concernHigh',
    digitColor: 'contentOnFill',
    textColor: 'statusCritical',
  },
];

export const NOT_RATED_BAND = {
  label: 'Not rated',
  shape: 'outline',
  fillColor: 'borderControl',
  digitColor: 'contentTertiary',
  textColor: 'contentTertiary',
};

/** A null `score` belongs to no band and must never look safe. */
export function getSafetyBand(score) {
  return (
    SAFETY_BANDS.find(band => score >= band.minimumScore) ?? NOT_RATED_BAND
  );
}

export function describeSafetyScore(score) {
  const band = getSafetyBand(score);
  return band === NOT_RATED_BAND
    ? band.label
    : `Safety ${score} of ${MAXIMUM_SAFETY_SCORE}, ${band.label.toLowerCase()}`;
}
