import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';

/** The rows of `train/` in the folder's manifest.csv, each with its class and its decoded RGB pixels. */
export async function loadTrainingPhotos(folder) {
  const manifest = await readFile(path.join(folder, 'manifest.csv'), 'utf8');
  const rows = Papa.parse(manifest, { header: true, skipEmptyLines: true }).data;
  const photos = [];
  for (const row of rows.filter(({ split }) => split === 'train')) {
    const { data, info } = await sharp(path.join(folder, row.file))
      .removeAlpha()
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    photos.push({
      ...row,
      className: `${row.species}__${row.label}`,
      pixels: data,
      width: info.width,
      height: info.height,
    });
  }
  return photos;
}
