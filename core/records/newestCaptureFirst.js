/** The order of scans and of observations. */
export const newestCaptureFirst = (a, b) => Date.parse(b.capturedAt) - Date.parse(a.capturedAt);
