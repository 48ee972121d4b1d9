import { holderOf } from '@leafwall/core/records/schemas/holder.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { zipSync } from 'fflate';
import { chooseContents } from './chooseContents.js';

// Each format loads only its own libraries. `writeFiles` returns the files' bytes by name.
const FORMATS = {
  csv: { mimeType: 'text/csv', load: () => import('./csv/csvFiles.js') },
  pdf: { mimeType: 'application/pdf', load: () => import('./report/reportFile.js') },
  register: { mimeType: 'application/pdf', load: () => import('./register/registerFile.js') },
  tiff: { mimeType: 'image/tiff', load: () => import('./geoTiffFiles.js') },
  shp: { load: () => import('./shapefiles.js') },
  isoxml: { load: () => import('./taskDataFiles.js') },
};

const STEM_LENGTH = 40;

/** Plain letters and digits, which every file system and terminal accepts. */
function stemOf(name) {
  const unaccented = name.normalize('NFD').replace(/\p{Mark}/gu, '');
  const words = unaccented.match(/[A-Za-z0-9]+/g) ?? ['Leafwall'];
  return words.join('-').slice(0, STEM_LENGTH);
}

/** One file, `{ name, mimeType, bytes }`, for a request. Several files are zipped into one. */
export async function makeExport(request, records, { media, now }) {
  const { mimeType, load } = FORMATS[request.format];
  const { workspace, author, risks } = records;
  const holder = holderOf(records.holders ?? [], workspace);
  const plot = request.plotId ? records.plots[0] : null;
  const today = dayOf(now, records.plots[0]?.timeZone ?? 'UTC');
  const stem = `${stemOf((plot ?? workspace).name)}_${today}`;

  const contents = chooseContents(request, records, now);
  const { writeFiles } = await load();
  const job = { ...contents, risks, request, plot, workspace, holder, author, stem, today, media };
  const files = await writeFiles(job);

  const [first, ...others] = Object.keys(files);
  if (!first) throw new Refusal('exports.nothingToExport');
  if (others.length === 0) return { name: first, mimeType, bytes: files[first] };
  const subject = request.contents.length === 1 ? `${stem}_${request.contents[0]}` : stem;
  return {
    name: `${subject}_${request.format}.zip`,
    mimeType: 'application/zip',
    bytes: Buffer.from(zipSync(files)),
  };
}
