import { unpackMatches } from '../features/packedMatches.js';
import { refineCamera } from './refine.js';

const pixelKey = ({ x, y }) => `${x} ${y}`;

/**
 * Adds to a bundle the photos that were taken from the same spot as a placed one. They fix no new
 * point, so each is placed by the points that it shares with that photo.
 */
export function placeRepeats(bundle, repeats) {
  for (const { photo, of, matches } of repeats) {
    if (!bundle.cameras[of]) continue;
    const matchOf = new Map(unpackMatches(matches).map(({ from, to }) => [pixelKey(from), to]));
    const targets = bundle.pointsOfPhoto[of].flatMap(({ position, track }) => {
      const match = matchOf.get(pixelKey(track.find((seen) => seen.photo === of)));
      if (!position || !match) return [];
      const seen = { photo: bundle.photos.length, x: match.x, y: match.y };
      track.push(seen);
      return { position, seen };
    });
    bundle.photos.push(photo);
    bundle.cameras.push(refineCamera(bundle.lens, bundle.cameras[of], targets));
  }
}
