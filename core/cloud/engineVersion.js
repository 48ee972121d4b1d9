/** Stored with each scan. It rises when the same photos would give different measures. */
export const ENGINE_VERSION = 2;
