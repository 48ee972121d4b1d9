import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Hidden files are left out: macOS writes a `._001.jpg` beside each photo on a memory card. */
const PHOTO_NAME = /^[^.].*\.(jpe?g|png|webp|tiff?)$/i;
const byNumberInName = new Intl.Collator('en', { numeric: true }).compare;

/** npm runs scripts from the project's root, and keeps the folder where the command was typed. */
export const typedPath = (typed) => path.resolve(process.env.INIT_CWD ?? '', typed);

/** The paths of a folder's photos in the order of their names, with 2.jpg before 10.jpg. */
export async function photosIn(folder) {
  const names = (await readdir(folder)).filter((name) => PHOTO_NAME.test(name));
  return names.sort(byNumberInName).map((name) => path.join(folder, name));
}

async function readScene(folder) {
  const { crop, rowSpacingM, plantSpacingM, canopy } = JSON.parse(
    await readFile(path.join(folder, 'truth.json'), 'utf8'),
  );
  const truth = { ...canopy, leafAreaM2PerM: canopy.lai * rowSpacingM };
  return { name: path.basename(folder), folder, crop, rowSpacingM, plantSpacingM, truth };
}

/** The folder itself if it holds the named file, or else those of its subfolders that do. */
export async function foldersWith(file, parent) {
  const children = (await readdir(parent)).map((name) => path.join(parent, name));
  return [parent, ...children].filter((folder) => existsSync(path.join(folder, file)));
}

/** The walks of known size in a folder: each is a subfolder of photos with a truth.json. */
export const scenesIn = async (parent) =>
  Promise.all((await foldersWith('truth.json', parent)).map(readScene));
