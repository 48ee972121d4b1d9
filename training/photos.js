import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { groups } from 'd3-array';
import Papa from 'papaparse';
import sharp from 'sharp';
import { ENOUGH_PHOTOS, TAUGHT_ON_FEW_PHOTOS } from '../core/diagnosis/taughtClasses.js';
import { leafMask, ovalMask } from './cutOut.js';

/** The rows of `train/` in the folder's manifest.csv, each with its class. */
export async function listTrainingPhotos(folder) {
  const manifest = await readFile(path.join(folder, 'manifest.csv'), 'utf8');
  return Papa.parse(manifest, { header: true, skipEmptyLines: true })
    .data.filter(({ split }) => split === 'train')
    .map((row) => ({ ...row, className: `${row.species}__${row.label}` }));
}

/** The app keeps a class uncertain only if it is listed as having few photos. */
export function assertFewPhotoClassesListed(rows) {
  const few = groups(rows, ({ className }) => className)
    .filter(([, ofClass]) => ofClass.length < ENOUGH_PHOTOS)
    .map(([className]) => className);
  const listed = TAUGHT_ON_FEW_PHOTOS.map(({ disease }) => disease);
  assert.deepEqual(listed.sort(), few.sort());
}

/** A row with its RGB pixels, and the mask that cuts its subject out. */
async function loadPhoto(folder, row) {
  const { data, info } = await sharp(path.join(folder, row.file))
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const picture = { pixels: data, width: info.width, height: info.height };
  const leaf = row.setting === 'lab' && row.organ === 'leaf' ? leafMask(picture) : null;
  return { ...row, ...picture, outlined: leaf !== null, mask: leaf ?? ovalMask(picture) };
}

export const loadPhotos = (folder, rows) => Promise.all(rows.map((row) => loadPhoto(folder, row)));
