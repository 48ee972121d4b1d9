import { blur, halve } from '../photos/greyImage.js';
import { sharedCopy } from '../sharedArray.js';
import { findBlobs } from './blobs.js';
import { describeBlobs, PATCH_RADIUS_PX } from './descriptors.js';

/** Grid cell of each octave, in its own pixels. Together they give about 4,500 features. */
const OCTAVE_CELLS_PX = [13, 9, 6];
const MARGIN_PX = PATCH_RADIUS_PX + 4;

/**
 * A photo's features, in groups that can match each other: the bright and the dark blobs of each
 * octave, sorted from top to bottom. `firstId` plus a feature's index names it within the photo.
 */
export function findFeatures(grey) {
  const groups = [];
  let image = grey;
  let firstId = 0;
  OCTAVE_CELLS_PX.forEach((cellPx, octave) => {
    const fine = blur(image);
    const blobs = findBlobs(fine, blur(fine), { cellPx, marginPx: MARGIN_PX });
    for (const isBright of [true, false]) {
      const members = blobs.filter((blob) => blob.isBright === isBright).sort((a, b) => a.y - b.y);
      groups.push({
        firstId,
        isCoarsest: octave === OCTAVE_CELLS_PX.length - 1,
        xs: sharedCopy(
          Float32Array.from(members, ({ x }) => x * 2 ** octave - (grey.width - 1) / 2),
        ),
        ys: sharedCopy(
          Float32Array.from(members, ({ y }) => y * 2 ** octave - (grey.height - 1) / 2),
        ),
        descriptors: sharedCopy(describeBlobs(image, members)),
      });
      firstId += members.length;
    }
    image = halve(fine);
  });
  return groups;
}
