export function formatItemCount(itemCount) {
  return itemCount === 1 ? '1 item' : `${itemCount} items`;
}
