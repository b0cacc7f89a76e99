/** Formats a count with a noun that has a regular plural: "1 day", "2 days". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
