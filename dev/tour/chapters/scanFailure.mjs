import { addPlot, addUploadedScan, newAccount } from '../../../tests/support/server/server.mjs';

/** A scan that stalled is retried, fails for having two photos, and is deleted. */
export async function visit({ t, signIn, openPlot, tap, see, text, shot }) {
  const account = await newAccount();
  const { id: plotId, name } = await addPlot(account);
  await addUploadedScan(account, { plotId, status: 'failed', error: 'scans.stalled' });
  await addUploadedScan(account, { plotId, status: 'processing', stage: 'depth' });
  await signIn(account);
  await openPlot(name, 'Scans');
  await see(t('scans.refusal.stalled'));
  await shot('list');

  await tap(new RegExp(`, ${t('terms.scanStatus.failed')}, `));
  await see(t('scans.result.failed'));
  await shot('stalled');
  await tap(t('common.retry'));
  await see(/\b30\b/);
  await shot('too-few-photos');

  await tap(t('scans.delete.action'));
  await see(t('scans.stage.depth'));
  await text(t('terms.scanStatus.failed')).waitFor({ state: 'hidden' });
}
