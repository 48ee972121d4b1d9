import { Refusal } from '@leafwall/core/records/Refusal.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

/** One fix each time `run` is called, and one on mounting if `atOnce`. */
export function useLocateMe({ atOnce, onFound }) {
  const { position } = useServices();
  const [fix, setFix] = useState(null);

  const action = useAction(async () => {
    if (!(await position.requestAccess())) throw new Refusal('plots.locationDenied');
    const found = await position.current();
    if (!found) throw new Refusal('plots.noFix');
    setFix(found);
    onFound(found);
  });

  const begin = useEffectEvent(() => atOnce && action.run());
  useEffect(() => {
    begin();
  }, []);

  return { ...action, fix };
}
