export async function visit({ t, signIn, openPlot, tap, fill, named, see, text, shot }) {
  await signIn();
  await named(/^Poggio Alto.*LAI/).waitFor();
  await shot('plots');

  await fill(t('plots.home.search'), 'ARBEQUÍNA');
  await named(/^Poggio Alto/).waitFor({ state: 'hidden' });
  await see('Le Terrazze');
  await fill(t('plots.home.search'), 'mango');
  await see(t('plots.home.noMatchTitle'));
  await shot('no-match');
  await tap(t('plots.clearSearch'));

  await tap(new RegExp(t('plots.home.switchFrom', { name: '' })));
  await see(t('plots.home.manage'));
  await shot('workspaces');
  await tap(t('common.close'));

  await tap(t('navigation.tab.Farm'));
  await shot('farm');
  await tap(t('navigation.tab.Plots'));

  await openPlot('Poggio Alto');
  await see(t('plots.overview.openScan'));
  await shot('overview');
  await shot('overview-canopy', text(t('plots.overview.canopy')));
}
