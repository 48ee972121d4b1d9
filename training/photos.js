import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';
import { leafMask, ovalMask } from './cutOut.js';

/** The rows of `train/` in the folder's manifest.csv, each with its class. */
export async function listTrainingPhotos(folder) {
  const manifest = await readFile(path.join(folder, 'manifest.csv'), 'utf8');
  return Papa.parse(manifest, { header: true, skipEmptyLines: true })
    .data.filter(({ split }) => split === 'train')
    .map((row) => ({ ...row, className: `${row.species}__${row.label}` }));
}

/** A row with its RGB pixels, and the mask that cuts its subject out. */
export async function loadPhoto(folder, row) {
  const { data, info } = await sharp(path.join(folder, row.file))
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const picture = { pixels: data, width: info.width, height: info.height };
  const leaf = row.setting === 'lab' && row.organ === 'leaf' ? leafMask(picture) : null;
  return { ...row, ...picture, outlined: leaf !== null, mask: leaf ?? ovalMask(picture) };
}
