import { useRef, useState } from 'react';

/** Runs a button's work one press at a time, and keeps its failure for the screen to show. */
export function useAction(work) {
  const [state, setState] = useState({ busy: false, failure: null });
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    try {
      await work(...args);
      setState({ busy: false, failure: null });
    } catch (failure) {
      setState({ busy: false, failure });
    } finally {
      running.current = false;
    }
  }

  return { run, ...state };
}
