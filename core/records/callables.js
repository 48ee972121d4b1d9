const HEAVY_CALLS = {
  identifyPhoto: 'diagnosis',
  diagnoseObservation: 'diagnosis',
  buildMap: 'files',
  exportFile: 'files',
  exportTankSheet: 'files',
  readBoundaries: 'files',
};

/** Which of the three callable functions serves a call. Heavy work has instances of its own. */
export const functionServing = (callName) => HEAVY_CALLS[callName] ?? 'api';

/** The backend exports its functions as one group, whose name Firebase puts before each. */
export const deployedName = (functionName) => `leafwall-${functionName}`;
