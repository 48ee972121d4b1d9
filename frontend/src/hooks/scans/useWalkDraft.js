import { useDraft } from '../data/useDraft';

/** The plot's unfinished scan, as it was saved when the component mounted. */
export const useWalkDraft = (plot) => useDraft(`walk-${plot.id}`);
