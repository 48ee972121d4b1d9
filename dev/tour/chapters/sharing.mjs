import { addPlot, addRecord, newAccount } from '../../../tests/support/server/server.mjs';

const GUEST = 'Bruno Castellani';

async function inviteAndRevoke({ t, named, text, tap, fill, see, shot }, guest) {
  await see(/River terraces, Top field$/);
  await shot('invite');

  await fill(t('forms.email'), 'nobody@example.test');
  await tap(t('sharing.invite'));
  await see(t('access.refusal.noSuchAccount', { email: 'nobody@example.test' }));
  await shot('invite-refused');

  await fill(t('forms.email'), guest.email);
  await tap(t('sharing.invite'));
  await tap(`${t('sharing.make.editor')}: ${GUEST}`);
  await named(`${t('sharing.make.viewer')}: ${GUEST}`).waitFor();
  await shot('people', named(t('sharing.invite')));

  await fill(t('forms.email'), guest.email);
  await see(t('sharing.refusal.alreadyMember', { name: GUEST }));
  await shot('invited-again', named(t('forms.email')));
  await fill(t('forms.email'), '');

  await tap(`${t('sharing.revoke')}: ${GUEST}`);
  await text(GUEST).waitFor({ state: 'hidden' });
}

async function createAndRename({ t, named, tap, fill, see, shot }) {
  await tap(t('sharing.newWorkspace'));
  await fill(t('sharing.workspaceName'), 'Home farm');
  await tap(t('sharing.create'));
  await see(t('sharing.refusal.nameTaken', { name: 'Home farm' }));
  await shot('new-workspace');
  await fill(t('sharing.workspaceName'), 'Rossi');
  await tap(t('sharing.create'));

  await tap(`${t('sharing.rename')}: Rossi`);
  await fill(t('sharing.workspaceName'), 'Rossi farm');
  await tap(t('common.save'));
  await named(`${t('sharing.rename')}: Rossi farm`).waitFor();
  await shot('workspaces');
}

async function leaveAndDelete({ t, text, tap, see, shot }) {
  await tap(/^Valley consortium, /);
  await tap(t('sharing.people'));
  await see(t('sharing.ownerInvites'));
  await shot('as-viewer');
  await tap(t('sharing.workspaces'));
  await tap(`${t('sharing.leave')}: Valley consortium`);
  await text('Valley consortium').waitFor({ state: 'hidden' });

  await tap(`${t('common.delete')}: Home farm`);
  await see(t('sharing.keepSprays'));
  await shot('delete-workspace');
  await tap(t('sharing.deleteWorkspace'));
  await text('Home farm').waitFor({ state: 'hidden' });
}

async function lookWithNoSignal({ t, tap, see, shot, back, setOffline }) {
  await back();
  await setOffline(true);
  await tap(`${t('settings.sharing')}, Rossi farm`);
  await see(t('sharing.offlineTitle'));
  await shot('offline');
}

export async function visit(visitor) {
  const { t, signIn, tap, see, shot } = visitor;
  const owner = await newAccount({ displayName: 'Ada Moretti' });
  const guest = await newAccount({ displayName: GUEST });
  await guest.call('renameWorkspace', { name: 'Valley consortium' });
  await guest.call('inviteMember', { email: owner.email, role: 'viewer' });
  await addPlot(owner, { name: 'River terraces' });
  const { id: plotId } = await addPlot(owner);
  const done = { status: 'done', doneOn: '2026-06-02', doneAt: '2026-06-02T08:00:00.000Z' };
  await addRecord(owner, 'operations', { plotId, ...done });

  await signIn(owner);
  await see(t('sharing.joined', { name: 'Valley consortium' }));
  await see(GUEST);
  await shot('joined');
  await tap(t('navigation.title.Settings'));
  await tap(`${t('settings.sharing')}, Home farm`);
  await inviteAndRevoke(visitor, guest);
  await tap(t('sharing.workspaces'));
  await createAndRename(visitor);
  await leaveAndDelete(visitor);
  await lookWithNoSignal(visitor);
}
