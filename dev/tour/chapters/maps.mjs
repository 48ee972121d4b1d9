import { Plot } from '@leafwall/backend/models/Plot.js';
import { addScannedPlot } from '../../../tests/support/server/scannedPlot.mjs';
import * as server from '../../../tests/support/server/server.mjs';
import { SAMPLE_PRODUCTS } from '../../seed/sampleProducts.mjs';

async function buildPrescription({ t, format, tap, fill, see, text, shot }) {
  await tap(t('maps.kind.prescription'));
  await tap(t('maps.build'));
  await see(t('products.field.labelDose'));
  await tap(t('maps.build'));
  await see(t('forms.checkFields'));
  await shot('prescription-errors');

  await tap(t('terms.sprayer.axial'));
  await fill(t('products.field.name'), 'Copper 20 WG');
  await tap('kg/ha');
  await fill(t('products.field.labelDose'), '2');
  await shot('prescription-form');
  await tap(t('maps.build'));

  for (const waterLHa of [630, 900, 1000]) {
    await see(t('maps.waterRate', { water: format.measure('waterRate', waterLHa) }));
  }
  await shot('prescription');
  await shot('prescription-totals', text(t('maps.mixing')));
}

/** One scan from 3 km away and one with no GPS position. */
async function addStrayScans(owner, plot) {
  const scan = { plotId: plot.id, status: 'ready', heightM: 2, leafAreaM2PerM: 5 };
  const location = { type: 'Point', coordinates: [11.37, 43.47] };
  await server.addRecord(owner, 'scans', { ...scan, thicknessM: 2, location, label: 'Row 12' });
  await server.addRecord(owner, 'scans', {
    ...scan,
    thicknessM: 1.125,
    locationSource: 'centroid',
  });
}

async function buildFromSavedProduct({ t, format, tap, see, text, shot }) {
  await tap(t('maps.build'));
  await see(t('maps.baseDose'));
  await shot('build-again');
  await tap(t('dose.typeProduct'));
  await shot('products');
  await tap(new RegExp(`^${SAMPLE_PRODUCTS[0].name},`));
  await shot('saved-product');
  await tap(t('maps.build'));

  await see(t('maps.waterRate', { water: format.measure('waterRate', 750) }));
  await shot('within-label', text(t('mapping.zone.high')));
  await shot('set-aside', text(t('mapping.warning.elsewhere', { scans: 'Row 12' })));
}

export async function visit(visitor) {
  const { t, signIn, openPlot, tap, see, named, shot, back, setOffline } = visitor;
  const owner = await server.newAccount();
  const { plot } = await addScannedPlot(server, owner, 5);
  const { plot: underScanned } = await addScannedPlot(server, owner, 4);
  await Plot.update(owner.workspaceId, underScanned.id, { name: 'Low field' });

  await signIn(owner);
  await openPlot('Low field', 'Maps');
  await tap(t('maps.kind.prescription'));
  await see(t('maps.refusal.tooFewScans', { needed: 5, ready: 4 }));
  await shot('too-few-scans');
  await back();

  await openPlot(plot.name, 'Maps');
  await see(t('maps.about.lai'));
  await shot('not-built');
  await tap(t('maps.build'));
  await see(t('maps.title.variability', { variable: 'LAI' }));
  await buildPrescription(visitor);
  await tap(t('maps.kind.variability'));
  await shot('variability');

  await setOffline(true);
  await tap(t('maps.kind.prescription'));
  await see(t('maps.offline'));
  await shot('offline', named('TIFF'));
  await setOffline(false);

  await Plot.update(owner.workspaceId, plot.id, { rowSpacingM: 3 });
  await see(t('maps.outdated.spacing'));
  await shot('outdated');

  await addStrayScans(owner, plot);
  for (const product of SAMPLE_PRODUCTS) await server.addRecord(owner, 'products', product);
  await buildFromSavedProduct(visitor);
}
