import { formatList } from './formatText';
import { getSafetyBand, NOT_RATED_BAND, SAFETY_BANDS } from './safetyBands';

const MATCH_LEVELS = [
  { minimumScore: 80, label: 'Great match' },
  { minimumScore: 60, label: 'Good match' },
  { minimumScore: 40, label: 'Mixed match' },
  { minimumScore: 0, label: 'Poor match' },
];

export function describeMatchLevel(score) {
  return MATCH_LEVELS.find(level => score >= level.minimumScore).label;
}

/** The distinct names of the label entries that satisfy `predicate`. */
export function listIngredientNames(entries, predicate) {
  return [
    ...new Set(entries.filter(predicate).map(entry => entry.displayName)),
  ];
}

export function describeJourneyDeduction({ ingredients, match }) {
  const names = listIngredientNames(ingredients, entry => entry.journeyAvoid);
  return `${match.journeyDeductionPoints} points off during your Journey, for ${formatList(names)}.`;
}

/** The non-empty safety bands of a label, with their entry counts. */
export function countSafetyBands(entries) {
  return [...SAFETY_BANDS, NOT_RATED_BAND]
    .map(band => ({
      band,
      count: entries.filter(entry => getSafetyBand(entry.safetyScore) === band)
        .length,
    }))
    .filter(({ count }) => count > 0);
}

/** The rated entry with the lowest safety score, or undefined if none is rated. */
export function findLowestRatedEntry(entries) {
  return entries
    .filter(entry => entry.safetyScore !== null)
    .sort((first, second) => first.safetyScore - second.safetyScore)[0];
}

export function hasRecognizedEntry(entries) {
  return entries.some(entry => entry.ingredientId !== null);
}
