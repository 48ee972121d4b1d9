import { region as inRegion } from 'firebase-functions/v1';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { guarded } from './middleware/guarded.js';
import { SCAN_TIMEOUT_S } from './models/ScanJob.js';
import * as accounts from './routes/accounts.js';
import * as diagnoses from './routes/diagnoses.js';
import * as exportFiles from './routes/exports.js';
import * as forecasts from './routes/forecasts.js';
import * as imports from './routes/imports.js';
import * as maps from './routes/maps.js';
import * as media from './routes/media.js';
import * as members from './routes/members.js';
import * as purges from './routes/purges.js';
import * as records from './routes/records.js';
import * as scanJobs from './routes/scanJobs.js';
import * as scans from './routes/scans.js';
import * as workspaces from './routes/workspaces.js';

const LIGHT = { memory: '512MiB', timeoutSeconds: 60, concurrency: 80 };
const BULK = { memory: '512MiB', timeoutSeconds: 540, concurrency: 20 };
const DIAGNOSIS = { memory: '1GiB', timeoutSeconds: 60, concurrency: 4 };
const MAP = { memory: '1GiB', timeoutSeconds: 120, concurrency: 4 };
const EXPORT = { memory: '2GiB', timeoutSeconds: 300, concurrency: 4 };
const IMPORT = { memory: '2GiB', timeoutSeconds: 120, concurrency: 1 };
// A function's disk is its memory: this holds the engine and up to 400 downloaded photos.
const SCAN = { memory: '8GiB', cpu: 4, timeoutSeconds: SCAN_TIMEOUT_S, concurrency: 1 };
const SCHEDULED = { memory: '1GiB', timeoutSeconds: 1800, concurrency: 1 };
// Only first-generation functions hear of a deleted login. They take one event at a time.
const LOGIN_DELETED = { memory: '512MB', timeoutSeconds: 540, failurePolicy: true };

/** Every Cloud Function, with its trigger and limits. `adapters` is `{ media, fetchForecast, clock }`. */
export function createFunctions(adapters, { region, secrets = [] }) {
  const callable = (route, size, rateLimit) =>
    onCall({ region, secrets, ...size }, guarded(route, adapters, rateLimit));
  const scheduled = (schedule, work) =>
    onSchedule({ region, secrets, schedule, ...SCHEDULED }, () => work(adapters));
  const watching = (document, size) => ({ region, secrets, document, retry: true, ...size });
  const hourly = (callsPerHour, name) => ({ callsPerHour, name });

  return {
    setUpAccount: callable(accounts.setUpAccount, LIGHT),
    previewDeletion: callable(accounts.previewDeletion, LIGHT),
    deleteAccount: callable(accounts.deleteAccount, BULK),
    eraseDeletedLogin: inRegion(region)
      .runWith({ secrets, ...LOGIN_DELETED })
      .auth.user()
      .onDelete(({ uid }) => accounts.eraseAccount(uid, adapters)),
    shareDisplayName: onDocumentUpdated(watching('users/{userId}', LIGHT), ({ params }) =>
      accounts.shareDisplayName(params.userId),
    ),

    createWorkspace: callable(workspaces.createWorkspace, LIGHT, hourly(200, 'workspaces')),
    renameWorkspace: callable(workspaces.renameWorkspace, LIGHT),
    leaveWorkspace: callable(workspaces.leaveWorkspace, LIGHT),
    deleteWorkspace: callable(workspaces.deleteWorkspace, BULK),
    inviteMember: callable(members.inviteMember, LIGHT, hourly(200, 'invitations')),
    changeRole: callable(members.changeRole, LIGHT),
    revokeMember: callable(members.revokeMember, LIGHT),

    saveRecords: callable(records.saveRecords, BULK),
    completePurges: scheduled('every 15 minutes', purges.completePurges),

    signUpload: callable(media.signUpload, LIGHT),
    signDownload: callable(media.signDownload, LIGHT),
    removeMedia: callable(media.removeMedia, LIGHT),

    startScan: callable(scans.startScan, LIGHT, hourly(300, 'scans')),
    retryScan: callable(scans.retryScan, LIGHT, hourly(300, 'scans')),
    processScan: onDocumentCreated(watching('scanJobs/{jobId}', SCAN), ({ params }) =>
      scanJobs.processScanJob(params.jobId, adapters),
    ),
    failStalledScans: scheduled('every 5 minutes', scanJobs.failStalledScans),

    identifyPhoto: callable(diagnoses.identifyPhoto, DIAGNOSIS, hourly(600, 'identifications')),
    diagnoseObservation: callable(
      diagnoses.diagnoseObservation,
      DIAGNOSIS,
      hourly(600, 'diagnoses'),
    ),

    refreshForecast: callable(forecasts.refreshForecast, LIGHT),
    refreshAlertedForecasts: scheduled('every 3 hours', forecasts.refreshAlertedForecasts),

    buildMap: callable(maps.buildMap, MAP, hourly(600, 'maps')),
    exportFile: callable(exportFiles.exportFile, EXPORT, hourly(600, 'exports')),
    readBoundaries: callable(imports.readBoundaries, IMPORT, hourly(200, 'imports')),
  };
}
