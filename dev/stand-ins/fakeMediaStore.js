import { TemporaryFailure } from '../../frontend/src/services/TemporaryFailure';

const SLOW_STEPS = 5;
const SLOW_STEP_MS = 300;
const TIMEOUT_MS = 3000;

const pause = (waitMs) => new Promise((resolve) => setTimeout(resolve, waitMs));

const BEHAVIOURS = {
  normal() {},
  async slow(onProgress) {
    for (let step = 0; step < SLOW_STEPS; step += 1) {
      onProgress?.(step / SLOW_STEPS);
      await pause(SLOW_STEP_MS);
    }
  },
  async timeout() {
    await pause(TIMEOUT_MS);
    throw new TemporaryFailure();
  },
  refuse() {
    throw new TemporaryFailure('sync.storageRefused');
  },
};

export const MEDIA_MODES = Object.keys(BEHAVIOURS);

/**
 * A MediaStore in the device's document folder that behaves as `modeOf(key)` says. It passes each
 * file on to `server`, which checks access and from which the functions read.
 */
export function createFakeMediaStore({ files, server, modeOf }) {
  const pathOf = (key) => `fake-media-store/${key}`;
  const misbehave = (key, onProgress) => BEHAVIOURS[modeOf(key)](onProgress);

  return {
    async put(key, file, onProgress) {
      await misbehave(key, onProgress);
      await server.put(key, file);
      await files.keep(file.uri, pathOf(key));
      onProgress?.(1);
    },

    async getUrl(key) {
      await misbehave(key);
      return server.getUrl(key);
    },

    async remove(key) {
      await misbehave(key);
      await server.remove(key);
      await files.remove(pathOf(key));
    },
  };
}
