import { group } from 'd3-array';
import { sortedByName } from '../../utils/ordering';

const NAMED_PLOTS = 3;

/** The first few names, and how many more there are. */
export function plotNames(plots, t) {
  const named = plots.length > NAMED_PLOTS + 1 ? NAMED_PLOTS : plots.length;
  const names = sortedByName(plots)
    .slice(0, named)
    .map(({ name }) => name)
    .join(', ');
  const count = plots.length - named;
  return count > 0 ? t('operations.andMore', { names, more: count }) : names;
}

/**
 * Merges the equal messages among `{ plot, message, ... }` notices. One that does not hold for all
 * `plotCount` plots names those for which it does.
 */
export function mergeNotices(notices, plotCount, t) {
  return [...group(notices, ({ message }) => message)].map(([message, alike]) => {
    const { tone, icon } = alike[0];
    const names = plotNames(
      alike.map(({ plot }) => plot),
      t,
    );
    return { tone, icon, message: alike.length < plotCount ? `${names}: ${message}` : message };
  });
}
