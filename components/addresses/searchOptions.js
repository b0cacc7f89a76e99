function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .trim()
    .toLowerCase();
}

function getRank({ code, name, keywords = [] }, search) {
  const foldedName = foldText(name);
  if (keywords.includes(search)) return 0;
  if (foldedName.startsWith(search)) return 1;
  if (foldText(code) === search) return 2;
  const isPartial =
    foldedName.includes(search) ||
    keywords.some(keyword => keyword.startsWith(search));
  return isPartial ? 3 : null;
}

/** Filters `{ code, name, keywords }` options, ignoring case and accents. Best first. */
export function searchOptions(options, searchText) {
  const search = foldText(searchText);
  if (!search) {
    return options;
  }
  return options
    .map(option => ({ option, rank: getRank(option, search) }))
    .filter(({ rank }) => rank !== null)
    .sort((first, second) => first.rank - second.rank)
    .map(({ option }) => option);
}
