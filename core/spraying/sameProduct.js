const sameText = (a, b) => Boolean(a && b) && a.toLowerCase() === b.toLowerCase();

const isSameItem = (a, b) =>
  Boolean(a.productId && a.productId === b.productId) || sameText(a.name, b.name);

/** A product counts also where it was typed by hand, and under another name with the same number. */
export const isSameProduct = (a, b) =>
  isSameItem(a, b) ||
  (/\d/.test(a.authorisationNumber) && sameText(a.authorisationNumber, b.authorisationNumber));

/** Two entries of one product could each keep to its label, and break it together. */
export const isListedEarlier = (entries, index) =>
  entries.slice(0, index).some((earlier) => isSameItem(earlier, entries[index]));
