import { checkFileSize } from '@leafwall/core/imports/importLimits.js';
import { useState } from 'react';
import { useCallable } from '../data/useCallable';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Time enough to send the largest file over a weak connection. */
const TIMEOUT_MS = 5 * 60 * 1000;

/** Lets the user pick a boundary file, and holds the fields that the server found in it. */
export function useBoundaryImport() {
  const { files, newId } = useServices();
  const call = useCallable();
  const [file, setFile] = useState(null);
  const [reading, setReading] = useState(false);

  const { run: choose, failure } = useAction(async () => {
    const picked = await files.pickDocument();
    if (!picked) return;
    setFile(null);
    checkFileSize(picked.size ?? (await files.sizeOf(picked.uri)));
    setReading(true);
    try {
      const request = { fileName: picked.name, base64: await files.readBase64(picked.uri) };
      const found = await call('readBoundaries', request, { timeoutMs: TIMEOUT_MS });
      setFile({ id: newId(), name: picked.name, ...found });
    } finally {
      setReading(false);
    }
  });

  return { file, reading, failure, choose, close: () => setFile(null) };
}
