/** "Hill, River, Top…" */
export function someNames(items, most = 8) {
  const names = items.slice(0, most).map(({ name }) => name);
  return names.join(', ') + (items.length > most ? '…' : '');
}
