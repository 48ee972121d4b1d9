import { useEffect, useState } from 'react';
import { FRAME_GAP_SECONDS } from '../../services/capture/frameTimes';

/** About how many frames the film being shot will give, so that the count moves as it runs. */
export function useFilmedFrames(filming) {
  const [frames, setFrames] = useState(0);

  useEffect(() => {
    if (!filming) return undefined;
    const timer = setInterval(() => setFrames((count) => count + 1), FRAME_GAP_SECONDS * 1000);
    return () => {
      clearInterval(timer);
      setFrames(0);
    };
  }, [filming]);

  return frames;
}
