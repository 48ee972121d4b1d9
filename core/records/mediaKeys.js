// A key starts with its workspace, plot and record. Access is decided from the key alone, and a
// delete removes everything under a prefix.
export const workspacePrefix = (workspaceId) => `workspaces/${workspaceId}/`;
export const plotPrefix = (workspaceId, plotId) =>
  `${workspacePrefix(workspaceId)}plots/${plotId}/`;
export const recordPrefix = (collection, { workspaceId, plotId, id }) =>
  `${plotPrefix(workspaceId, plotId)}${collection}/${id}/`;

export const scanPhotoKeys = (scan) =>
  Array.from(
    { length: scan.photoCount },
    (_, index) => `${recordPrefix('scans', scan)}${String(index + 1).padStart(3, '0')}.jpg`,
  );
export const cloudKeyStart = (scan) => `${recordPrefix('scans', scan)}cloud`;
export const observationPhotoKey = (observation) =>
  `${recordPrefix('observations', observation)}photo.jpg`;
