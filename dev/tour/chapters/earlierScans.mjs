import { Plot } from '@leafwall/backend/models/Plot.js';
import { Scan } from '@leafwall/backend/models/Scan.js';
import { addScannedPlot } from '../../../tests/support/server/scannedPlot.mjs';
import * as server from '../../../tests/support/server/server.mjs';

/** Olives scanned by the earlier method get no dose until the shape of their rows is chosen. */
export async function visit({ t, format, signIn, openPlot, tap, see, text, shot, setOffline }) {
  const owner = await server.newAccount();
  const { plot, scans } = await addScannedPlot(server, owner);
  await Plot.update(owner.workspaceId, plot.id, {
    crop: 'olive',
    species: 'olive',
    plantSpacingM: 6,
  });
  for (const { id } of scans) {
    await Scan.update(owner.workspaceId, id, { thicknessM: 1, gapShare: 0.4 });
  }
  const question = text(t('canopy.refusal.formNotChosen'));

  await signIn(owner);
  await openPlot(plot.name, 'Maps');
  await tap(t('maps.kind.prescription'));
  await shot('prescription', question);
  await tap(t('navigation.tab.Overview'));
  await shot('overview', question);

  await setOffline(true);
  await tap(t('plots.overview.shortcut.Dose'));
  await shot('dose', question);
  await tap(t('canopy.form.name.trees'));
  await see(format.measure('trv', 4800));
  await shot('chosen');
}
