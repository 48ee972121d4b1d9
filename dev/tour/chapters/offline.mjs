import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { addPlot, collection, joinAs, newAccount } from '../../../tests/support/server/server.mjs';
import addresses from '../../stack/addresses.json' with { type: 'json' };

const { auth, firestore, functions } = addresses.ports;
const isServer = ({ port }) => [auth, firestore, functions].includes(Number(port));

async function toggleOffline({ t, tap, shot }) {
  await tap('Developer faults');
  await tap('Take the app offline');
  await shot('fault-panel');
  await tap(t('common.close'));
}

async function planWithNoSignal(visitor, plot) {
  const { t, openPlot, tap, fill, see, shot } = visitor;
  await openPlot(plot.name, 'Operations');
  await see(t('operations.emptyTitle'));
  await toggleOffline(visitor);
  await see(t('sync.banner.offline'));
  await tap(t('operations.task.add'));
  await tap(t('terms.operationType.spray'));
  await fill(t('operations.notes'), 'Copper on the lower rows');
  await tap(t('common.save'));
  await see(t('operations.unsent'));
  await shot('unsent-operation');
  await tap(t('sync.banner.offlineUnsent', { count: 1 }));
  await see(t('sync.safeHere'));
  await shot('waiting');
}

/** The phone has bars, but no request is ever answered. */
async function startOnADeadSignal({ t, page, see, shot }, plot) {
  await page.route(isServer, () => {});
  await page.reload();
  await see(plot.name);
  await see(t('sync.banner.offlineUnsent', { count: 1 }));
  await shot('cold-start');
}

async function comeBackAsViewer({ t, page, open, tap, see, shot }, setRole) {
  await setRole('viewer');
  await page.goto('about:blank');
  await page.unrouteAll();
  await open();
  await see(t('sync.banner.refused', { count: 1 }));
  await shot('refused-banner');
  await tap(t('sync.banner.refused', { count: 1 }));
  await see(t('access.refusal.viewOnly'));
  await shot('refused');

  await setRole('editor');
  await tap(t('sync.sendAgain'));
  await see(t('sync.allSentTitle'));
  await shot('all-sent');
}

async function shareErrorLog({ t, page, back, tap, text, download, shot }) {
  await page.evaluate(() => window.leafwall.errorLog.record(new Error('A sample fault'), 'tour'));
  await back();
  await tap(t('navigation.title.Settings'));
  await shot('error-log', text(t('sync.errorLog.share')));
  const log = await download(new RegExp(`^${t('sync.errorLog.share')}`));
  assert.match(await readFile(await log.path(), 'utf8'), /A sample fault/);
}

export async function visit(visitor) {
  const { t, signIn, tap } = visitor;
  const owner = await newAccount();
  await owner.call('renameWorkspace', { name: 'Rossi farm' });
  const plot = await addPlot(owner);
  const editor = await joinAs('editor', owner);

  await signIn(editor);
  await tap(t('plots.home.switchFrom', { name: 'Home farm' }));
  await tap(/^Rossi farm/);

  await planWithNoSignal(visitor, plot);
  await startOnADeadSignal(visitor, plot);
  await comeBackAsViewer(visitor, (role) => owner.call('changeRole', { userId: editor.uid, role }));
  assert.equal((await collection('operations').list(owner.workspaceId)).length, 1);
  await shareErrorLog(visitor);
}
