import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

/** The rows of a photo folder's manifest.csv, each with its class and a way to `read` it. */
export async function labelledPhotos(folder) {
  const rows = parse(await readFile(path.join(folder, 'manifest.csv')), {
    columns: true,
    bom: true,
    skip_empty_lines: true,
  });
  return rows.map(({ crop_group: group, ...row }) => ({
    ...row,
    group,
    disease: `${row.species}__${row.label}`,
    // Only the crop is given, which is the hardest case. A non-plant is shown as if in a vineyard.
    subject: { crop: group === 'none' ? 'vine' : group },
    read: () => readFile(path.join(folder, row.file)),
  }));
}
