import { addPlot, newAccount } from '../../../tests/support/server/server.mjs';
import { sampleWalkPaths } from '../../samples/sampleWalkPaths.mjs';

const counted = (t, taken) => t('scans.count.towards', { taken, least: 30 });

async function refuseTheCamera({ t, page, tap, see, shot, back }) {
  await page.evaluate(() => window.leafwall.camera.allow(false));
  await tap(t('scans.list.add'));
  await see(t('scans.camera.reason'));
  await shot('camera-denied');
  await back();
  await page.evaluate(() => window.leafwall.camera.allow());
}

async function takeOwnPhotosOutside({ t, page, tap, fill, see, shot, chooseFiles }) {
  await page.evaluate(() => window.leafwall.position.moveTo([11.34, 43.48]));
  await tap(t('scans.list.add'));
  await see(t('plots.place.outside'));
  await fill(t('scans.marker.side'), '18');
  await tap(t('scans.guide.start'));
  await see(t('forms.checkFields'));
  await shot('marker-side-refused');

  await fill(t('scans.marker.side'), '180');
  await tap(t('scans.guide.start'));
  await chooseFiles('Use mine', sampleWalkPaths().slice(14, 20));
  await see('Your photo 1/6');
  await tap(t('scans.method.manual'));
  for (const taken of [1, 2, 3]) {
    await tap(t('scans.shutter.manual'));
    await see(counted(t, taken));
  }
  await see(t('scans.gps.outside'));
  await shot('by-hand-outside');
}

async function comeBackAndDiscard({ t, page, openPlot, tap, see, shot }, plot) {
  await page.reload();
  await openPlot(plot.name, 'Scans');
  await see(t('scans.unfinished.title'));
  await shot('reminder');
  await tap(t('scans.unfinished.continue'));
  await see(t('scans.guide.step.marker'));
  await shot('unfinished');
  await tap(t('scans.unfinished.continue'));
  await see(counted(t, 3));
  await shot('resumed');
  await tap(t('scans.discard.action'));
}

async function filmTheRow({ t, tap, see, shot }) {
  await tap(t('scans.guide.start'));
  await tap(t('scans.method.film'));
  await tap(t('scans.shutter.film'));
  await see(t('scans.cue.filming'));
  await shot('filming');
  await see(t('scans.cue.enough'));
  await see(t('scans.count.enough', { taken: sampleWalkPaths().length }));
  await shot('filmed');
}

/** The other ways through scan capture. */
export async function visit(visitor) {
  const account = await newAccount();
  const plot = await addPlot(account);
  await visitor.signIn(account);
  await visitor.openPlot(plot.name, 'Scans');

  await refuseTheCamera(visitor);
  await takeOwnPhotosOutside(visitor);
  await comeBackAndDiscard(visitor, plot);
  await filmTheRow(visitor);
}
