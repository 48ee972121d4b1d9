import assert from 'node:assert/strict';
import { LOGINS } from '../../seed/logins.mjs';

export async function visit({ t, page, signIn, tap, see, shot }) {
  await signIn(LOGINS.viewer);
  await tap(t('navigation.tab.Work'));
  await see('Sample copper 20 WG');
  await shot('work');
  await tap(t('navigation.tab.Farm'));
  await tap(new RegExp(`^${t('navigation.title.Register')}`));
  await see(t('register.holder'));
  await shot('register');

  const changes = [t('operations.task.finish'), t('operations.correct'), t('common.edit')];
  assert.equal(await page.getByLabel(new RegExp(`^(${changes.join('|')})`)).count(), 0);
}
