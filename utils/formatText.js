import { LOCALE } from '../config/locale';

/** Formats a count with its noun: "1 day", "2 days". */
export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  return `${count.toLocaleString(LOCALE)} ${count === 1 ? noun : pluralNoun}`;
}

/** Joins words as in "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(words) {
  if (words.length <= 1) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}
