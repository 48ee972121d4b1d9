import { functionServing } from '@leafwall/core/records/callables.js';
import { region as inRegion } from 'firebase-functions/v1';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { CALLS } from './calls.js';
import { guarded } from './middleware/guarded.js';
import { SCAN_TIMEOUT_S } from './models/ScanJob.js';
import { eraseAccount, shareDisplayName } from './routes/accounts.js';
import { refreshAlertedForecasts } from './routes/forecasts.js';
import { keepPlotOfDoneWork } from './routes/operations.js';
import { completePurges } from './routes/purges.js';
import { failStalledScans, processScanJob } from './routes/scanJobs.js';

// With every instance running, the functions must stay under a new project's quota of 20 vCPU.
const size = (memory, timeoutSeconds, others) => ({
  memory,
  timeoutSeconds,
  cpu: 1,
  concurrency: 1,
  maxInstances: 1,
  ...others,
});
const API = size('1GiB', 540, { concurrency: 80, maxInstances: 2 });
const DIAGNOSIS = size('1GiB', 60, { concurrency: 4, maxInstances: 2 });
const FILES = size('4GiB', 300, { concurrency: 2, maxInstances: 2 });
// A function's disk is its memory: this holds the engine and up to 400 downloaded photos.
const SCAN = size('8GiB', SCAN_TIMEOUT_S, { cpu: 4, maxInstances: 2 });
const TRIGGER = size('512MiB', 60, { concurrency: 80 });
const SCHEDULED = size('1GiB', 1800);
// Only first-generation functions hear of a deleted login. They have a quota of their own.
const LOGIN_DELETED = { memory: '512MB', timeoutSeconds: 540, maxInstances: 2 };

/** Every Cloud Function, with its trigger and size. `adapters` is `{ media, fetchForecast, clock }`. */
export function createFunctions(adapters, { region, secrets = [] }) {
  function callable(functionName, limits) {
    const calls = Object.entries(CALLS).filter(([name]) => functionServing(name) === functionName);
    return onCall({ region, secrets, ...limits }, guarded(new Map(calls), adapters));
  }
  const scheduled = (schedule, work) =>
    onSchedule({ region, secrets, schedule, ...SCHEDULED }, work);
  const watching = (document, limits) => ({ region, secrets, document, retry: true, ...limits });

  return {
    api: callable('api', API),
    diagnosis: callable('diagnosis', DIAGNOSIS),
    files: callable('files', FILES),

    processScan: onDocumentCreated(watching('scanJobs/{jobId}', SCAN), ({ params }) =>
      processScanJob(params.jobId, adapters),
    ),
    shareDisplayName: onDocumentUpdated(watching('users/{userId}', TRIGGER), ({ params }) =>
      shareDisplayName(params.userId),
    ),
    keepPlotOfDoneWork: onDocumentUpdated(
      watching('workspaces/{workspaceId}/plots/{plotId}', TRIGGER),
      ({ data }) => keepPlotOfDoneWork(data),
    ),
    eraseDeletedLogin: inRegion(region)
      .runWith({ secrets, failurePolicy: true, ...LOGIN_DELETED })
      .auth.user()
      .onDelete(({ uid }) => eraseAccount(uid, adapters)),

    refreshAlertedForecasts: scheduled('every 3 hours', () => refreshAlertedForecasts(adapters)),
    finishInterruptedWork: scheduled('every 5 minutes', async () => {
      await Promise.all([failStalledScans(adapters), completePurges(adapters)]);
    }),
  };
}
