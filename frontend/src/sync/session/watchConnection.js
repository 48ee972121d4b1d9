import { restartOnFailure } from './restartOnFailure';

/** On a network that carries no data, Firebase reports nothing for up to a minute. */
const FIRST_ANSWER_MS = 10 * 1000;

/** Keeps `connected` (the phone has a network) and `reachable` (the server answers) up to date. */
export function watchConnection({ network, records, delay }, userId, store) {
  const cancelWait = delay(FIRST_ANSWER_MS, () => store.setState({ reachable: false }));

  function onReachable(reachable) {
    cancelWait();
    store.setState({ reachable });
  }

  function onConnected(connected) {
    if (connected && !store.getState().connected) records.reconnect();
    store.setState({ connected });
  }

  const stops = [
    cancelWait,
    network.watch(onConnected),
    restartOnFailure(delay, (onFailure) => records.watchReachable(userId, onReachable, onFailure)),
  ];
  return () => stops.forEach((stop) => stop());
}
