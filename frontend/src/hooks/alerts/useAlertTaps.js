import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '../account/useWorkspace';
import { useServices } from '../useServices';

const once = (navigation, event, isMet) =>
  new Promise((resolve) => {
    if (isMet()) return resolve();
    const stop = navigation.addListener(event, () => {
      if (!isMet()) return;
      stop();
      resolve();
    });
  });

// A changed form asks before it is left, so this waits for as long as the user stays in it.
function goHome(navigation) {
  const isHome = () => navigation.getRootState()?.routes.length === 1;
  if (!isHome()) navigation.dispatch(StackActions.popToTop());
  return once(navigation, 'state', isHome);
}

/** Opens what a tapped notification is about: a scan, a plot's risk or, for several plots, Today. */
export function useAlertTaps(navigation) {
  const { notifier } = useServices();
  const { workspace, workspaces, switchTo } = useWorkspace();

  const open = useEffectEvent(async ({ workspaceId, plotId, scanId }) => {
    const mustSwitch =
      workspaceId !== workspace.id && workspaces.some(({ id }) => id === workspaceId);
    await once(navigation, 'ready', () => navigation.isReady());
    // Another plot's open screen would be reused, with its tab and without its title.
    if (mustSwitch || !scanId) await goHome(navigation);
    if (mustSwitch) await switchTo(workspaceId);

    if (scanId) navigation.dispatch(StackActions.push('ScanResult', { plotId, scanId }));
    else if (plotId) navigation.navigate('PlotDetail', { plotId, screen: 'Risk' });
    else navigation.navigate('Home', { screen: 'Today' });
  });

  const hasWorkspace = workspace !== null;
  useEffect(
    () => (hasWorkspace ? notifier.onTap((target) => open(target)) : undefined),
    [notifier, hasWorkspace],
  );
}
