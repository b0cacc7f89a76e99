import { buildProductSummary } from './productBuilders';

export function buildForecast(overrides) {
  return {
    daysLeft: 30,
    remainingPercent: 60,
    isOverdue: false,
    isRunningLow: false,
    confidence: 'low',
    usedUpCount: 0,
    isCorrected: false,
    isPackSizeAssumed: false,
    ...overrides,
  };
}

export function buildShelfItem(overrides) {
  return {
    id: 'item-1',
    status: 'in_use',
    openedAt: '2025-03-01',
    usedUpAt: null,
    packSizeMl: 250,
    orderId: null,
    product: buildProductSummary(),
    expectedEmptyAt: '2025-04-20',
    forecast: buildForecast(),
    ...overrides,
  };
}

export function buildShelf(items = [], finishFirstItemIds = []) {
  return { items, finishFirstItemIds };
}

export function buildCheckIn(overrides) {
  return {
    id: 'check-in-1',
    date: '2025-03-01',
    dayCount: 0,
    weekNumber: 1,
    note: 'Dry ends',
    photo: null,
    ...overrides,
  };
}

export function buildPhoto(id) {
  return { id, url: `/media/${id}.jpg`, signedUrl: `/media/${id}.jpg?s=1` };
}

export function buildJourney(overrides) {
  return {
    id: 'journey-1',
    status: 'active',
    startedAt: '2025-03-01',
    completedAt: null,
    dayCount: 12,
    isCheckInDue: true,
    daysUntilCheckIn: 0,
    checkIns: [],
    ...overrides,
  };
}

export function buildJourneyOverview(journeyOverrides, overrides) {
  return {
    journey: buildJourney(journeyOverrides),
    earlierJourneys: [],
    flaggedProducts: [],
    ...overrides,
  };
}
