const DAY_MS = 24 * 60 * 60 * 1000;
// The server's typical rate for a shampoo.
const SHAMPOO_ML_PER_DAY = 5;

/** The date `dayCount` days ago in UTC, the time zone of the browser. */
function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The opening date that leaves `daysLeft` of `shampoo` at the typical rate. */
function getShampooOpeningDate(shampoo, daysLeft) {
  return getPastDate(shampoo.packSizeMl / SHAMPOO_ML_PER_DAY - daysLeft);
}

/** Resolves to the first product of `category` that meets `predicate`. */
async function findProduct(api, category, predicate = () => true) {
  let page = 1;
  while (page) {
    const { products, nextPage } = await api.get(
      `/products?category=${category}&pageSize=50&page=${page}`
    );
    const product = products.find(predicate);
    if (product) return product;
    page = nextPage;
  }
  throw new Error(`No ${category} in the catalog meets the predicate.`);
}

module.exports = { findProduct, getPastDate, getShampooOpeningDate };
