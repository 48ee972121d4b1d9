import { search } from '../../utils/textSearch';

/** A shorter list needs no search box. */
export const SEARCH_FROM = 10;

export const searchProducts = (products, query) =>
  search(products, query, ({ name, activeSubstance, authorisationNumber }) =>
    [name, activeSubstance, authorisationNumber].join(' '),
  );
