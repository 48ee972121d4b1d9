import { labelFields } from '@leafwall/core/imports/labelFields.js';
import { withTwinNames } from '@leafwall/core/imports/twins.js';
import { useCallback, useMemo, useState } from 'react';

export const isNewField = (field) => !field.fault && !field.twinName;

const keysOf = (fields) => fields.map(({ key }) => key);

/**
 * A file's fields that are not yet added (unusable, then new, then known), labelled by `picks`,
 * and which are ticked: at first, the new.
 */
export function useFieldTicks(found, picks, plots) {
  const [earlierPlots] = useState(plots);
  const all = useMemo(() => {
    const keyed = labelFields(found, picks).map((field, index) => ({
      ...field,
      key: String(index),
    }));
    const usable = withTwinNames(
      keyed.filter((field) => !field.fault),
      earlierPlots,
    );
    return [
      ...keyed.filter((field) => field.fault),
      ...usable.filter(isNewField),
      ...usable.filter((field) => field.twinName),
    ];
  }, [found, picks, earlierPlots]);

  const [addedKeys, setAddedKeys] = useState(() => new Set());
  const [tickedKeys, setTickedKeys] = useState(() => new Set(keysOf(all.filter(isNewField))));

  const tick = useCallback((some, wanted) => {
    setTickedKeys((before) => {
      const after = new Set(before);
      some.forEach(({ key }) => (wanted ? after.add(key) : after.delete(key)));
      return after;
    });
  }, []);

  return {
    fields: all.filter(({ key }) => !addedKeys.has(key)),
    addedCount: addedKeys.size,
    isTicked: ({ key }) => tickedKeys.has(key),
    tick,
    markAdded: (some) => setAddedKeys(new Set([...addedKeys, ...keysOf(some)])),
  };
}
