import { PLOTS } from '../../seed/sampleFarm.mjs';

/** The seeded vineyard's scans over the season. */
export async function visit({ t, page, signIn, openPlot, tap, see, named, shot }) {
  await signIn();
  await openPlot(PLOTS[0].name, 'Scans');
  await see(t('scans.season.dots'));
  await shot('chart');

  await page.evaluate(() => window.leafwall.faults.set({ offline: true }));
  await tap(new RegExp(`, ${t('terms.scanStatus.ready')}, `));
  await see(t('scans.cloud.offline'));
  await shot('cloud-offline');

  await page.evaluate(() => window.leafwall.faults.set({ offline: false }));
  await named(t('scans.cloud.label')).waitFor();
  await see(t('scans.sample.note'));
  await shot('sample-scan');
}
