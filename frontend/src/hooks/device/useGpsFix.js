import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../useServices';

/**
 * Asks for location and follows it while mounted. `access` is 'asking', 'granted' or 'denied', and
 * `locating` holds until the first fix, or until it is clear that none is coming.
 */
export function useGpsFix(onFix) {
  const { position } = useServices();
  const [access, setAccess] = useState('asking');
  const [fix, setFix] = useState(null);
  const [waited, setWaited] = useState(false);

  const receive = useEffectEvent((newFix) => {
    setFix(newFix);
    onFix?.(newFix);
  });

  useEffect(() => {
    if (access !== 'asking') return;
    position.requestAccess().then((granted) => setAccess(granted ? 'granted' : 'denied'));
  }, [access, position]);

  useEffect(() => {
    if (access !== 'granted') return undefined;
    position.current().then(() => setWaited(true));
    return position.watch((newFix) => receive(newFix));
  }, [access, position]);

  return {
    access,
    fix,
    locating: access !== 'denied' && !fix && !waited,
    askAgain: () => setAccess('asking'),
  };
}
