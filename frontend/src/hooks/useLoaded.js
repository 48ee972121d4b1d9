import { useEffect, useState } from 'react';

/** The outcome of `load`, which must keep its identity between draws. Null loads nothing. */
export function useLoaded(load) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let wanted = true;
    const settle = (result) => wanted && setOutcome({ load, attempt, ...result });
    load?.().then(
      (value) => settle({ value }),
      (failure) => settle({ failure }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);

  const current = outcome?.load === load && outcome.attempt === attempt ? outcome : null;
  return {
    value: current?.value ?? null,
    failure: current?.failure ?? null,
    loading: Boolean(load) && !current,
    retry: () => setAttempt(attempt + 1),
  };
}
