import { addPlot, newAccount } from '../../../tests/support/server/server.mjs';

/** Separate olive trees are measured by tape, offline, and the calculator starts from that. */
export async function visit({
  t,
  format,
  signIn,
  openPlot,
  tap,
  fill,
  see,
  text,
  shot,
  setOffline,
}) {
  const account = await newAccount();
  const olives = { crop: 'olive', species: 'olive', rowSpacingM: 10, plantSpacingM: 10 };
  const plot = await addPlot(account, olives);
  await signIn(account);
  await openPlot(plot.name, 'Scans');
  await tap(t('canopy.tape.measure'));
  await setOffline(true);

  await fill(t('terms.measure.heightM'), '4');
  await fill(t('canopy.tape.width'), '14');
  await shot('too-thick', text(t('canopy.form.label')));
  await fill(t('canopy.tape.width'), '5');
  await see(format.measure('trv', 7854));
  await shot('tape');
  await tap(t('canopy.tape.save'));
  await see(t('canopy.tape.remove'));
  await shot('saved');

  await tap(t('navigation.tab.Overview'));
  await shot('overview', text(t('plots.overview.canopy')));
  await tap(t('plots.overview.shortcut.Dose'));
  await see(format.figure('trv', 7854));
  await shot('on-to-dose');
}
