import { deriveCanopy } from '@leafwall/core/canopy/canopy.js';
import { extent } from 'd3-array';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { measureWalk } from '../../services/canopy/measureWalk.js';
import { photosIn } from './folders.js';

const WAYS = {
  forwards: (photos) => photos,
  backwards: (photos) => photos.toReversed(),
  'every fifth dropped': (photos) => photos.filter((_, index) => index % 5 !== 4),
};

async function resultOf(
  photos,
  { crop, rowSpacingM, heightM: [least, most], mayBeRefusedForItsTop },
) {
  try {
    const { heightM, thicknessM, lai, trvM3Ha } = deriveCanopy(
      await measureWalk({ photos, crop }),
      rowSpacingM,
    );
    return { heightM, thicknessM, lai, trvM3Ha, asExpected: heightM >= least && heightM <= most };
  } catch ({ message }) {
    return {
      refused: message,
      asExpected: mayBeRefusedForItsTop && message === 'walk.topOutOfFrame',
    };
  }
}

/** Measures a real walk in three ways, against the range of heights in its expected.json. */
export async function printMarkedWalk(folder) {
  const expected = JSON.parse(await readFile(path.join(folder, 'expected.json'), 'utf8'));
  const photos = await photosIn(folder);
  const results = {};
  for (const [way, choose] of Object.entries(WAYS))
    results[way] = await resultOf(choose(photos), expected);

  console.log(`${path.basename(folder)}: height expected from ${expected.heightM.join(' to ')} m`);
  console.table(results);
  const [least, most] = extent(Object.values(results), ({ trvM3Ha }) => trvM3Ha);
  if (least) console.log(`TRV differs by ${(100 * (most / least - 1)).toFixed(1)}%`);
}
