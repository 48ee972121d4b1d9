import { PLOTS } from '../../seed/sampleFarm.mjs';

/** The seeded vineyard's scans over the season. */
export async function visit({ t, signIn, openPlot, tap, see, named, shot, setOffline }) {
  await signIn();
  await openPlot(PLOTS[0].name, 'Scans');
  await see(t('scans.season.dots'));
  await shot('chart');

  await setOffline(true);
  await tap(new RegExp(`, ${t('terms.scanStatus.ready')}, `));
  await see(t('scans.cloud.offline'));
  await shot('cloud-offline');

  await setOffline(false);
  await named(t('scans.cloud.label')).waitFor();
  await see(t('scans.sample.note'));
  await shot('sample-scan');
}
