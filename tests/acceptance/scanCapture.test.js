import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { sampleWalkPaths } from '../../dev/samples/sampleWalkPaths.mjs';
import { createSampleCamera } from '../../dev/stand-ins/sampleCamera';
import { createSamplePosition } from '../../dev/stand-ins/samplePosition';
import { createNodePhotos } from '../support/phone/nodePhotos';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const OFF_CENTRE = [11.3313, 43.4713];
const TEN_KM_AWAY = [11.3312, 43.5612];

const deniedCamera = () => createSampleCamera({ uris: sampleWalkPaths(), granted: false });

function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_, index) => !results[index].value.remove.mock.calls.length);
  listening.forEach(([, listener]) => listener(state));
}

async function goToCapture() {
  await openPlot('Top field', 'Scans');
  await tap('Scan a row');
}

async function openPhone(device) {
  const account = await server.newAccount();
  await server.addPlot(account, { name: 'Top field' });
  const phone = await openApp(account, device);
  // With no photo uploaded, the server spends no time measuring.
  await phone.faults.set({ media: 'refuse' });
  return { account, phone };
}

async function takeByHand(count) {
  await tap('Open the camera');
  await tap('By hand');
  for (let taken = 0; taken < count; taken++) await tap('Take a photo');
  await screen.findByLabelText('Discard');
}

async function finishedScan(account) {
  await tap('Finish');
  return waitFor(async () => {
    const scans = await server.collection('scans').list(account.workspaceId);
    expect(scans).toHaveLength(1);
    return scans[0];
  });
}

test('12. Camera permission: with it denied, Scan capture explains why and links to settings', async () => {
  await openPhone({ camera: deniedCamera() });
  await goToCapture();

  expect(await screen.findByText(/so it needs the camera/)).toBeVisible();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('capture goes on when the user comes back from allowing the camera', async () => {
  const camera = deniedCamera();
  await openPhone({ camera });
  await goToCapture();
  await screen.findByLabelText('Open settings');

  camera.allow();
  changeAppState('active');

  expect(await screen.findByLabelText('Open the camera')).toBeVisible();
});

test('a scan cannot be finished with 29 photos', async () => {
  await openPhone();
  await goToCapture();

  await takeByHand(29);

  expect(screen.getByText('29 of 30')).toBeVisible();
  expect(screen.getByLabelText('Finish')).toBeDisabled();
});

test('automatic photos stop when the app is left', async () => {
  await openPhone();
  await goToCapture();
  await tap('Open the camera');
  await tap('Start taking photos');
  await screen.findByLabelText('Stop');

  changeAppState('background');

  expect(await screen.findByText(/Stand where you took the last photo/)).toBeVisible();
});

test('a half-captured scan survives the app being closed', async () => {
  const { phone } = await openPhone();
  await goToCapture();
  await takeByHand(3);

  await phone.restart({ offline: true });
  await goToCapture();
  await tap('Continue this scan');

  expect(await screen.findByText('3 of 30')).toBeVisible();
});

test('a film survives the app being closed before its frames are taken', async () => {
  const photos = createNodePhotos();
  const readFilm = jest.spyOn(photos, 'readFilm').mockReturnValueOnce(new Promise(() => {}));
  const camera = createSampleCamera({ uris: sampleWalkPaths().slice(0, 3) });
  const { phone } = await openPhone({ camera, photos });
  await goToCapture();
  await tap('Open the camera');
  await tap('Film');
  await tap('Start filming');
  await waitFor(() => expect(readFilm).toHaveBeenCalled());

  await phone.restart({ offline: true });
  await goToCapture();
  await tap('Continue this scan');

  expect(await screen.findByText('3 of 30')).toBeVisible();
});

test('a marker side typed before a restart goes with the next scan', async () => {
  const { account, phone } = await openPhone();
  await goToCapture();
  await fill('Side of the black square', '171,5');
  await tap('Open the camera');
  await screen.findByLabelText('Finish');

  await phone.restart();
  await phone.faults.set({ media: 'refuse' });
  await goToCapture();
  await takeByHand(30);

  expect(await finishedScan(account)).toMatchObject({ markerSideMm: 171.5 });
});

test('a scan finished 10 km away keeps the position of its walk', async () => {
  const position = createSamplePosition({ point: OFF_CENTRE });
  const { account } = await openPhone({ position });
  await goToCapture();
  await takeByHand(30);

  await act(async () => position.moveTo(TEN_KM_AWAY, 1));

  expect(await finishedScan(account)).toMatchObject({
    location: { coordinates: OFF_CENTRE },
    locationSource: 'gps',
  });
});

test('with location denied, a scan is flagged as placed at the centre of the plot', async () => {
  const { account } = await openPhone({ position: createSamplePosition({ granted: false }) });
  await goToCapture();

  await takeByHand(30);

  expect(await finishedScan(account)).toMatchObject({ locationSource: 'centroid' });
});

test('standing outside the plot gives a warning before the walk', async () => {
  await openPhone({ position: createSamplePosition({ point: TEN_KM_AWAY }) });

  await goToCapture();

  expect(await screen.findByText(/outside the plot/)).toBeVisible();
});
