export function buildProductSummary(overrides) {
  return {
    id: 'product-1',
    name: 'Shea Repair Mask',
    brand: 'Aurelle',
    category: 'mask',
    image: null,
    packSizeMl: 250,
    priceMinor: 1850,
    currency: 'GBP',
    isInStock: true,
    isPrivate: false,
    journeyStatus: 'approved',
    journeyAvoidCount: 0,
    isJourneyActive: false,
    isBannedInEu: false,
    isFullyRecognized: true,
    hasExcludedIngredient: false,
    match: { score: 82, profileVersion: 1, isLowerConfidence: false },
    ...overrides,
  };
}

export function buildLabelEntry(overrides) {
  return {
    rawText: 'Glycerin',
    isCorrected: false,
    isMayContain: false,
    ingredientId: 'glycerin',
    inciName: 'GLYCERIN',
    displayName: 'Glycerin',
    function: 'Humectant',
    safetyScore: 10,
    journeyAvoid: false,
    bannedInEu: false,
    isExcluded: false,
    ...overrides,
  };
}

export function buildUnrecognizedEntry(rawText) {
  return buildLabelEntry({
    rawText,
    displayName: rawText,
    ingredientId: null,
    inciName: null,
    function: null,
    safetyScore: null,
  });
}

export function buildMatch(overrides) {
  return {
    score: 82,
    profileVersion: 1,
    isLowerConfidence: false,
    unknownFeatures: [],
    positiveReasons: [
      { ingredientId: 'glycerin', text: 'Glycerin suits coily hair.' },
    ],
    negativeReasons: [
      {
        ingredientId: 'shea',
        text: 'Shea butter can feel heavy on fine strands.',
      },
    ],
    journeyDeductionPoints: 0,
    ...overrides,
  };
}

/** The reply of GET /products/:productId, which includes a label analysis. */
export function buildProduct(overrides) {
  return {
    ...buildProductSummary(),
    barcode: null,
    sourceCredit: null,
    hasExclusions: false,
    ingredients: [buildLabelEntry()],
    match: buildMatch(),
    ...overrides,
  };
}

export function buildCatalogPage(products, overrides) {
  return {
    products,
    totalCount: products.length,
    nextPage: null,
    correctedSearch: null,
    currency: 'GBP',
    ...overrides,
  };
}

export function buildIngredient(overrides) {
  return {
    id: 'limonene',
    inciName: 'LIMONENE',
    displayName: 'Limonene',
    function: 'Fragrance',
    safetyScore: 5,
    journeyAvoid: false,
    bannedInEu: false,
    className: 'Fragrance allergens',
    aliases: [],
    explanation: 'Smells of citrus peel.',
    avoidReason: null,
    exclusionGroups: ['fragrance'],
    safetyBasis: {
      key: 'declared_allergen',
      score: 5,
      title: 'Declared allergen',
      description: 'Must be named on EU labels.',
    },
    goodFor: {},
    review: null,
    classReview: null,
    ...overrides,
  };
}
