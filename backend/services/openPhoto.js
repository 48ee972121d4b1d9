import sharp from 'sharp';

/**
 * A photo's path or bytes as an upright sharp image. By default sharp stops at any warning, even at
 * the harmless one that the JPEGs of some Samsung phones draw. A file that is cut short still fails.
 */
export const openPhoto = (photo, options) =>
  sharp(photo, { autoOrient: true, failOn: 'error', ...options });
