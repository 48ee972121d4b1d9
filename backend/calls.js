import * as accounts from './routes/accounts.js';
import * as diagnoses from './routes/diagnoses.js';
import * as exportFiles from './routes/exports.js';
import * as forecasts from './routes/forecasts.js';
import * as imports from './routes/imports.js';
import * as maps from './routes/maps.js';
import * as media from './routes/media.js';
import * as members from './routes/members.js';
import * as records from './routes/records.js';
import * as scans from './routes/scans.js';
import * as tankSheets from './routes/tankSheets.js';
import * as workspaces from './routes/workspaces.js';

/** Calls whose limits have the same `name` count towards it together. */
const hourly = (callsPerHour, name, route) => ({ ...route, rateLimit: { callsPerHour, name } });

/** Everything that a phone can call, with each user's hourly limit. */
export const CALLS = {
  setUpAccount: accounts.setUpAccount,
  previewDeletion: accounts.previewDeletion,
  deleteAccount: accounts.deleteAccount,

  createWorkspace: hourly(200, 'workspaces', workspaces.createWorkspace),
  renameWorkspace: workspaces.renameWorkspace,
  leaveWorkspace: workspaces.leaveWorkspace,
  deleteWorkspace: workspaces.deleteWorkspace,
  inviteMember: hourly(200, 'invitations', members.inviteMember),
  changeRole: members.changeRole,
  revokeMember: members.revokeMember,

  saveRecords: records.saveRecords,

  signUpload: media.signUpload,
  signDownload: media.signDownload,
  removeMedia: media.removeMedia,

  startScan: hourly(300, 'scans', scans.startScan),
  retryScan: hourly(300, 'scans', scans.retryScan),
  remeasureScan: hourly(300, 'scans', scans.remeasureScan),

  identifyPhoto: hourly(600, 'identifications', diagnoses.identifyPhoto),
  diagnoseObservation: hourly(600, 'diagnoses', diagnoses.diagnoseObservation),

  refreshForecast: forecasts.refreshForecast,

  buildMap: hourly(600, 'maps', maps.buildMap),
  exportFile: hourly(600, 'exports', exportFiles.exportFile),
  exportTankSheet: hourly(600, 'exports', tankSheets.exportTankSheet),
  readBoundaries: hourly(200, 'imports', imports.readBoundaries),
};
