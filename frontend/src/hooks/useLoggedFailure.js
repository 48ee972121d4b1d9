import { useEffect } from 'react';
import { useServices } from './useServices';

/** Puts a failure that a screen shows in the error log, which keeps only the unexpected ones. */
export function useLoggedFailure(failure) {
  const services = useServices();
  useEffect(() => {
    if (failure) services?.errorLog?.record(failure, 'screen');
  }, [services, failure]);
}
