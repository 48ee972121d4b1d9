import { engineVersionOf } from '@leafwall/core/canopy/canopy.js';
import { ENGINE_VERSION } from '@leafwall/core/cloud/engineVersion.js';
import { SCAN_STAGES } from '@leafwall/core/records/enums.js';

export const PENDING_STAGES = ['uploading', ...SCAN_STAGES];

/** How far an unfinished scan has got. One that is waiting for the server is at its first stage. */
export const stageOf = ({ status, stage }) =>
  status === 'uploading' ? 'uploading' : (stage ?? SCAN_STAGES[0]);

/** Whether the photos themselves are the cause, so that a new walk helps more than a retry. */
export const needsNewWalk = ({ error }) => error.startsWith('walk.');

export const isByEarlierMethod = (scan) =>
  scan.status === 'ready' && engineVersionOf(scan) < ENGINE_VERSION;
