import { at, metres } from '../../../tests/support/fieldShapes.mjs';
import { newAccount } from '../../../tests/support/server/server.mjs';

/** Eight steps along two sides, a stretch with no signal, and four more. */
const WALK = '150,0 170,0 190,2 210,0 230,0 232,20 230,40 228,60 170,72 150,68 148,45 150,22';

async function describePlot({ t, tap, fill }, name, crop) {
  await fill(t('plots.field.name'), name);
  await tap(t(`terms.crop.${crop}`));
  await fill(t('plots.field.rowSpacing'), '3,5');
  await fill(t('plots.field.plantSpacing'), '1');
}

async function drawPlot(visitor) {
  const { page, t, tap, named, see, text, shot } = visitor;
  const map = named(t('plots.boundary.drawingMap'));
  const corner = (number) => named(t('plots.boundary.corner', { number }));

  await tap(t('plots.editor.save'));
  await see(t('plots.boundary.missing'));
  await shot('editor-errors');
  await describePlot(visitor, 'Côte du Moulin', 'fruit');
  await tap(t('terms.species.apple'));
  await shot('editor', text(t('plots.field.name')));

  await tap(t('plots.boundary.draw'));
  await see(t('plots.boundary.drawHint.tap'));
  for (const [x, y] of metres('60,160 230,130 250,340 80,400 280,230'))
    await map.click({ position: { x, y } });
  await see(t('plots.boundary.crossing'));
  await shot('draw-crossed');
  await tap(t('plots.boundary.undo'));

  await corner(3).hover();
  await page.mouse.down();
  await page.mouse.move(270, 450, { steps: 4 });
  await page.mouse.up();
  await corner(1).click();
  await see(t('plots.boundary.removeCorner'));
  await see(t('plots.boundary.corners', { count: 4 }));
  await shot('draw');

  await tap(t('plots.boundary.confirm'));
  await shot('editor-boundary', named(t('plots.editor.save')));
  await tap(t('plots.editor.save'));
  await see(t('plots.overview.noScan'));
  await shot('overview-new');
  await visitor.back();
}

async function walkPlot(visitor) {
  const { page, t, tap, see, text, shot, setOffline } = visitor;

  await tap(t('plots.home.add'));
  await tap(t('plots.boundary.walk'));
  await see(/^GPS ±/);
  await tap(t('plots.walk.start'));
  for (const step of metres(WALK)) {
    await page.evaluate((point) => window.leafwall.position.moveTo(point), at(step));
  }
  await see(t('plots.walk.gaps', { count: 1 }));
  await shot('walk');

  await page.reload();
  await tap(t('plots.home.add'));
  await describePlot(visitor, 'Oliveto', 'olive');
  await shot('walk-unfinished', text(t('plots.boundary.unfinished')));
  await tap(t('plots.boundary.continue'));
  await tap(t('plots.boundary.confirm'));
  await setOffline(true);
  await tap(t('plots.editor.save'));
  await see(t('plots.overview.noScan'));
  await visitor.back();
  await see(t('plots.home.unsent'));
  await shot('unsent');
  await setOffline(false);
}

async function discardCorrection({ t, openPlot, tap, named, back }) {
  await openPlot('Côte du Moulin');
  await tap(t('navigation.editPlot'));
  await tap(t('plots.boundary.edit'));
  await tap(t('plots.boundary.corner', { number: 1 }));
  await tap(t('plots.boundary.removeCorner'));
  await tap(t('plots.boundary.confirm'));
  await back();

  // A draft that was left behind would show Continue in place of this button.
  await tap(t('navigation.editPlot'));
  await named(t('plots.boundary.edit')).waitFor();
  await back();
  await back();
}

export async function visit(visitor) {
  const { t, signIn, openPlot, tap, named, see, shot } = visitor;

  await signIn(await newAccount());
  await see(t('plots.home.addFirst'));
  await shot('empty');
  await tap(t('plots.home.addFirst'));

  await drawPlot(visitor);
  await discardCorrection(visitor);
  await walkPlot(visitor);

  await openPlot('Oliveto');
  await tap(t('navigation.editPlot'));
  await tap(t('plots.delete.open'));
  await shot('delete');
  await tap(t('plots.delete.confirm'));
  await see('Côte du Moulin');
  await named(/^Oliveto/).waitFor({ state: 'hidden' });
}
