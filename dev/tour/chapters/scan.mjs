import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { addPlot, newAccount } from '../../../tests/support/server/server.mjs';

/** The sample walk is rendered, so its true measures are known. */
const TRUTH = { heightM: 1.139, thicknessM: 0.494, lai: 1.39 };
const TOLERANCE = { heightM: 0.1, thicknessM: 0.25, lai: 0.3 };
const PROCESSING_MS = 5 * 60 * 1000;

async function sharedBy(label, { download }) {
  const file = await download(label);
  return readFile(await file.path(), 'latin1');
}

async function walkTheRow(visitor) {
  const { t, tap, see, shot } = visitor;
  await tap(t('scans.list.add'));
  await see(t('scans.guide.step.marker'));
  await shot('guide');
  assert.match(await sharedBy(t('scans.marker.print'), visitor), /^%PDF/);

  await tap(t('scans.guide.start'));
  await see(t('scans.cue.frame'));
  await shot('camera');
  await tap(t('scans.shutter.auto'));
  await see(new RegExp(t('scans.count.towards', { taken: '(1[5-9]|2\\d)', least: 30 })));
  await shot('walking');
  await see('End of the walk');
  await see(t('scans.discard.action'));
  await shot('walked');
}

async function sendAfterTimeOffline({ t, tap, see, named, shot, setOffline }) {
  await setOffline(true);
  await tap(t('scans.finish'));
  await see(t('scans.waiting.connection'));
  await shot('waiting-offline');

  await setOffline(false);
  await see(t('scans.waiting.upload'));
  await shot('uploading');
  await see(t('scans.waiting.server'));
  await shot('processing');
  const failed = named(t('scans.result.scanAgain'));
  await named(t('scans.cloud.label')).or(failed).waitFor({ timeout: PROCESSING_MS });
  assert.ok(await failed.isHidden(), 'The scan of the sample walk failed.');
}

async function checkMeasures({ t, named }) {
  for (const [name, truth] of Object.entries(TRUTH)) {
    const shown = await named(new RegExp(`^${t(`terms.measure.${name}`)}: `)).innerText();
    const value = parseFloat(shown.replace(',', '.'));
    assert.ok(Math.abs(value / truth - 1) <= TOLERANCE[name], `${name} is ${value}, not ${truth}`);
  }
}

async function turnTheCloud({ t, page, named, tap, shot }) {
  const cloud = named(t('scans.cloud.label'));
  const { x, y, width, height } = await cloud.boundingBox();
  const onlyTheCloud =
    '* { visibility: hidden !important } canvas { visibility: visible !important }';
  const picture = () => page.screenshot({ clip: { x, y, width, height }, style: onlyTheCloud });
  const before = await picture();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 80, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await shot('result-turned');
  assert.ok(!before.equals(await picture()), 'Dragging did not turn the cloud.');

  await tap(t('scans.cloud.zoomIn'));
  await tap(t('scans.cloud.zoomIn'));
  await shot('result-zoomed');
  await tap(t('scans.cloud.reset'));
}

/** The main job, on the real engine: from a walk along a row to the dose. */
export async function visit(visitor) {
  const { t, signIn, openPlot, tap, see, text, shot } = visitor;
  const account = await newAccount();
  const plot = await addPlot(account, { rowSpacingM: 2.6 });
  await signIn(account);
  await openPlot(plot.name, 'Scans');
  await see(t('scans.list.emptyTitle'));
  await shot('none-yet');

  await walkTheRow(visitor);
  await sendAfterTimeOffline(visitor);
  await shot('result');
  await checkMeasures(visitor);
  await turnTheCloud(visitor);
  await shot('result-details', text(t('scans.facts.title')));
  assert.match(await sharedBy(t('scans.result.sharePly'), visitor), /^ply\n/);

  await tap(t('scans.result.dose'));
  await see(t('navigation.title.Dose'));
  await shot('on-to-dose');
}
