const CATEGORY_LABELS = {
  shampoo: { singular: 'Shampoo', plural: 'Shampoos' },
  conditioner: { singular: 'Conditioner', plural: 'Conditioners' },
  mask: { singular: 'Mask', plural: 'Masks' },
  leave_in: { singular: 'Leave-in', plural: 'Leave-ins' },
  styler: { singular: 'Styler', plural: 'Stylers' },
  oil: { singular: 'Oil', plural: 'Oils' },
};

export const PRODUCT_CATEGORIES = Object.keys(CATEGORY_LABELS);

export function getCategoryLabel(category) {
  return CATEGORY_LABELS[category].singular;
}

export function getCategoryPluralLabel(category) {
  return CATEGORY_LABELS[category].plural;
}
