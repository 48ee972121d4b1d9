import { EXPORT_FORMATS } from '@leafwall/core/records/schemas/exportRequest.js';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Builds the three maps of the plot whose Maps tab is open. */
export async function buildEveryMap({ t, page, tap, fill, see, named }) {
  const buildButton = new RegExp(`^(${t('maps.build')}|${t('maps.buildAgain')})$`);
  async function build() {
    const isBuilt = (reply) =>
      reply.request().postData()?.includes('"buildMap"') && reply.status() === 200;
    await Promise.all([page.waitForResponse(isBuilt), tap(buildButton)]);
  }

  await build();
  await tap('TRV');
  await build();

  await tap(t('maps.kind.prescription'));
  await tap(buildButton);
  await tap(t('terms.sprayer.axial'));
  const isTyping = await named(t('products.field.name')).isVisible();
  if (!isTyping) await tap(t('dose.typeProduct'));
  await fill(t('products.field.name'), 'Sample fungicide');
  await tap('kg/ha');
  await fill(t('products.field.labelDose'), '2');
  await tap(t('dose.choice.canopy'));
  await build();
  await see(t('maps.mixing'));
}

/**
 * Exports every format from the open Export screen into exports/NAME in the tour's folder, beside
 * the plot's boundary, which checkExports.mjs compares them with.
 */
export async function exportEveryFormat({ t, tap, download, folder }, plot, name) {
  const target = path.join(folder, 'exports', name);
  await rm(target, { recursive: true, force: true });
  await mkdir(target, { recursive: true });
  const feature = { type: 'Feature', geometry: plot.boundary, properties: { name: plot.name } };
  await writeFile(path.join(target, 'boundary.geojson'), JSON.stringify(feature));

  for (const format of EXPORT_FORMATS) {
    const label = t(`exports.format.${format}`);
    await tap(label);
    if (format === 'csv') {
      for (const table of ['observations', 'operations', 'sprays']) {
        await tap(new RegExp(`^${t(`exports.content.${table}`)},`));
      }
    }
    const file = await download(t('exports.export', { format: label }));
    await file.saveAs(path.join(target, file.suggestedFilename()));
  }
}
