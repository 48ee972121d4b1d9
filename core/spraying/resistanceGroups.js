export const RESISTANCE_SCHEMES = ['FRAC', 'IRAC'];

const CODE = /^([A-Z]{0,2}\d{1,2}[A-Z]?|M|NC|UN[A-Z]?)$/;

/** "7 + 11" or "M 01, 40" as "FRAC 7", "FRAC 11"; null if it holds something else. */
export function readGroups(scheme, text) {
  const codes = text
    .toUpperCase()
    .replaceAll(scheme, '')
    .replace(/\b([A-Z]{1,2})\s*0*(?=\d)/g, '$1')
    .split(/[\s,;+/&]+/)
    .filter(Boolean)
    .map((code) => code.replace(/^0+(?=\d)/, ''));
  if (!codes.every((code) => CODE.test(code))) return null;
  return [...new Set(codes)].map((code) => `${scheme} ${code}`);
}

export const groupsText = (scheme, groups) =>
  groups
    .filter((group) => group.startsWith(scheme))
    .map((group) => group.slice(scheme.length + 1))
    .join(' + ');

/** Multi-site, biological, unclassified and unknown modes of action are not rotated. */
const NOT_ROTATED = / (M|BM|NC|UN)/;

/** The groups of one scheme in a mix. Subgroups such as 4A and 4C share a site, so both are 4. */
export const rotatedGroups = (products, scheme) =>
  products
    .flatMap(({ resistanceGroups }) => resistanceGroups ?? [])
    .filter((group) => group.startsWith(scheme) && !NOT_ROTATED.test(group))
    .map((group) => group.replace(/(\d)[A-Z]$/, '$1'));
