// What a worker thread can be asked to do. Each job takes one object and returns plain data.
export { confirmRays } from './depth/confirmRays.js';
export { depthMap } from './depth/depthMap.js';
export { matchPhotos } from './features/matchPhotos.js';
export { studyPhoto } from './photos/studyPhoto.js';
