import { Workspace } from '@leafwall/backend/models/Workspace.js';
import {
  addPlot,
  clock,
  newAccount,
  refreshForecast,
} from '../../../tests/support/server/server.mjs';
import { createSampleForecast } from '../../stand-ins/sampleForecast.mjs';

const WORKSPACES = 12;
const PLOTS = 90;

async function newAdviser() {
  const adviser = await newAccount();
  const { uid, email } = adviser;
  const workspaceIds = [adviser.workspaceId];
  while (workspaceIds.length < WORKSPACES) {
    const client = {
      workspaceId: `${uid}-${workspaceIds.length}`,
      name: `Client ${workspaceIds.length}`,
    };
    await Workspace.create({ ...client, userId: uid, email }, clock.now());
    workspaceIds.push(client.workspaceId);
  }

  const adapters = { clock, fetchForecast: createSampleForecast(clock) };
  for (let number = 1; number <= PLOTS; number += 1) {
    const workspaceId = workspaceIds[number % WORKSPACES];
    const { id: plotId } = await addPlot({ uid, workspaceId }, { name: `Block ${number}` });
    await refreshForecast.handle({ workspaceId, plotId }, adapters);
  }
  return adviser;
}

/** With 12 workspaces and 90 plots, who must spray and by when is one tap from the start. */
export async function visit({ t, signIn, tap, see, shot }) {
  await signIn(await newAdviser());
  await tap(t('navigation.tab.Today'));
  await see(new RegExp(`^${PLOTS}$`));
  await shot('top');

  await tap(t('today.share.action'));
  await shot('whose-advice');
  await tap(t('today.share.action'));
  await tap(t('today.plan', { count: 8 }));
  await shot('plan');
}
