import { withTwinNames } from '@leafwall/core/imports/twins.js';
import { useCallback, useMemo, useState } from 'react';

export const isNewField = (field) => !field.fault && !field.twinName;

/** A file's fields (unusable, then new, then known), and which are ticked: at first, the new. */
export function useFieldTicks(found, plots) {
  const fields = useMemo(() => {
    const numbered = found.map((field, index) => ({ ...field, key: String(index) }));
    const usable = withTwinNames(
      numbered.filter((field) => !field.fault),
      plots,
    );
    return [
      ...numbered.filter((field) => field.fault),
      ...usable.filter(isNewField),
      ...usable.filter((field) => field.twinName),
    ];
  }, [found, plots]);

  const [keys, setKeys] = useState(() => new Set(fields.filter(isNewField).map(({ key }) => key)));
  const isTicked = ({ key }) => keys.has(key);

  const tick = useCallback((some, wanted) => {
    setKeys((before) => {
      const after = new Set(before);
      some.forEach(({ key }) => (wanted ? after.add(key) : after.delete(key)));
      return after;
    });
  }, []);

  return { fields, isTicked, tick };
}
