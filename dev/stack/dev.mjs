import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOGINS, PASSWORD } from '../seed/logins.mjs';
import { ports, PREVIEW_URL } from './environment.mjs';
import { checkPortsFree, SetUpError } from './prerequisites.mjs';
import { keepSchedules } from './schedules.mjs';
import { seed, startBackend, startMetro, startPreview } from './servers.mjs';
import { logOf, onStop, supervise } from './supervise.mjs';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new SetUpError('This computer is on no network that a phone could reach.');
  // Expo's own setting names the address when a computer has several.
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??= found.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
}

function welcome(lanAddress) {
  const phone = lanAddress
    ? `open http://${lanAddress}:${ports.metro} in the development build`
    : `Metro is on port ${ports.metro}; for a phone on your Wi-Fi, run npm run dev -- --lan`;
  const emails = Object.values(LOGINS).map(({ email }) => email);
  return `
Leafwall is ready after ${Math.round(process.uptime())} s.

  Browser    ${PREVIEW_URL}
  Phone      ${phone}
  Logins     ${emails.join(', ')}
  Password   ${PASSWORD}
  Logs       ${logOf('*')} (links from e-mails appear in emulators.log)

Ctrl-C stops everything and keeps the data in .data/.`;
}

supervise(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? findLanAddress() : undefined;
  await checkPortsFree(['metro', 'preview']);

  console.log('Starting Leafwall. The first start bundles the app and takes a few minutes.');
  await Promise.all([
    startBackend({ keepIn: '.data', lanAddress }).then(seed),
    startPreview(),
    startMetro({ lanAddress }),
  ]);
  console.log(welcome(lanAddress));
  onStop(() => console.log('\nSaving the data and stopping.'));
  await keepSchedules();
});
