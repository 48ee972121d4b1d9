import { act, screen, waitFor } from '@testing-library/react-native';
import { createSamplePosition } from '../../dev/stand-ins/samplePosition';
import { at, field, metres, square } from '../support/fieldShapes.mjs';
import { dragBy, tapMap } from '../support/phone/map';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

let account;
beforeEach(async () => {
  account = await server.newAccount();
});

const savedPlots = () => server.collection('plots').list(account.workspaceId);
const expectSaved = (fields) =>
  waitFor(async () => expect(await savedPlots()).toMatchObject([fields]));

const draftsOn = async ({ services }) =>
  (await services.storage.getAllKeys()).filter((key) => key.includes('drafts'));

async function startPlot(device) {
  const phone = await openApp(account, device);
  await tap('Add your first plot');
  return phone;
}

async function draw(pixels) {
  await tap('Draw');
  await screen.findByText('Tap each corner of the plot in turn.');
  metres(pixels).forEach(([x, y]) => tapMap(x, y));
}

async function confirmAndSave() {
  await tap('Confirm');
  await fill('Name', 'Côte');
  await tap('Vine');
  await fill('Row spacing', '2,5');
  await fill('Plant spacing', '1');
  await tap('Save plot');
}

test('2. Invalid boundary: saving 2 vertices gives a validation error, and nothing is saved', async () => {
  const phone = await startPlot();
  await draw('100,100 200,100');
  await confirmAndSave();

  expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
  expect(screen.getByText('A boundary needs at least 3 different corners.')).toBeOnTheScreen();
  await phone.restart();
  expect(await screen.findByText('Add your first plot')).toBeOnTheScreen();
  expect(await savedPlots()).toHaveLength(0);
});

test('a drawn plot is saved with its area and its own time zone', async () => {
  await startPlot();
  // The map opens with 250 m between pixels 48 and 312.
  await draw('48,48 312,48 312,312 48,312');
  await confirmAndSave();
  await expectSaved({
    name: 'Côte',
    rowSpacingM: 2.5,
    areaHa: expect.closeTo(6.25, 1),
    timeZone: 'Europe/Rome',
  });
});

test('Undo takes back a corner that made the boundary cross itself', async () => {
  await startPlot();
  await draw('48,48 312,48 48,312 312,312');
  await screen.findByText('The boundary crosses itself at the red dot.');
  await tap('Undo');
  expect(screen.getByText(/^3\.1\d.ha$/)).toBeOnTheScreen();
});

describe('editing a plot', () => {
  const boundary = field(square(100), square(20, [40, 40]));
  let plot;
  let phone;

  beforeEach(async () => {
    plot = await server.addPlot(account, {
      crop: 'fruit',
      species: 'apple',
      boundary,
      areaHa: 0.96,
    });
    phone = await openApp(account);
    await openPlot(plot.name);
    await tap('Edit plot');
  });

  test('moving a corner changes the area and keeps the hole', async () => {
    await tap('Adjust');
    // 100 m is 264 pixels, so this adds a triangle of 10 m by 100 m.
    dragBy(await screen.findByLabelText('Corner 2'), 26.4, 0);
    await tap('Confirm');
    await tap('Save plot');
    await expectSaved({
      areaHa: expect.closeTo(1.01, 2),
      boundary: { coordinates: [expect.anything(), boundary.coordinates[1]] },
    });
  });

  async function moveCorner() {
    await tap('Adjust');
    dragBy(await screen.findByLabelText('Corner 2'), 26.4, 0);
  }

  test('a correction that is undone and confirmed leaves no draft', async () => {
    await moveCorner();
    await tap('Undo');
    await tap('Confirm');
    expect(await draftsOn(phone)).toEqual([]);
  });

  test('saving asks before it drops a correction that was not confirmed', async () => {
    await moveCorner();
    await tap('Close');
    phone.services.dialogs.answer = false;
    await tap('Save plot');
    await waitFor(() => expect(phone.services.dialogs.asked).toHaveLength(1));
    expect(await draftsOn(phone)).toHaveLength(1);
  });

  test('changing the crop drops the species of the old one', async () => {
    await tap('Citrus');
    await tap('Save plot');
    await expectSaved({ crop: 'citrus', species: null });
  });

  test('a change that a teammate makes while the form is open is kept', async () => {
    await server.collection('plots').update(account.workspaceId, plot.id, { variety: 'Gala' });
    await screen.findByLabelText('Variety: Gala', { includeHiddenElements: true });
    await fill('Name', 'Orchard');
    await tap('Save plot');
    await expectSaved({ name: 'Orchard', variety: 'Gala' });
  });
});

describe('walking a boundary', () => {
  async function startWalk() {
    const phone = await startPlot();
    await tap('Walk');
    await screen.findByText(/^GPS ±/);
    await tap('Start walking');
    return phone;
  }

  const walk = ({ services }, steps, accuracyM) =>
    metres(steps).forEach((step) => act(() => services.position.moveTo(at(step), accuracyM)));

  test('ignores a poor fix', async () => {
    const phone = await startWalk();
    walk(phone, '0,0 20,0');
    walk(phone, '300,300', 80);
    walk(phone, '20,20 0,20');
    expect(screen.getByText('0.04 ha')).toBeOnTheScreen();
  });

  test('shows a stretch that was not recorded', async () => {
    walk(await startWalk(), '0,0 20,0 90,0');
    expect(screen.getByText(/A stretch was not recorded/)).toBeOnTheScreen();
  });

  test('asks before it closes a walk that ends far from its start', async () => {
    const phone = await startWalk();
    walk(phone, '0,0 150,0 150,100');
    await tap('Confirm');
    expect(phone.services.dialogs.asked).toMatchObject([
      { message: expect.stringMatching(/ends 180.m from/) },
    ]);
  });

  test('goes on from where it was when the app was closed', async () => {
    const phone = await startWalk();
    walk(phone, '0,0 20,0');

    await phone.restart();
    await tap('Add your first plot');
    await tap('Continue');
    await screen.findByText(/^GPS ±/);
    await tap('Resume walking');
    walk(phone, '20,20 0,20');
    await confirmAndSave();

    await expectSaved({ areaHa: expect.closeTo(0.04, 4) });
  });

  test('explains itself and links to settings when location is denied', async () => {
    await startPlot({ position: createSamplePosition({ granted: false }) });
    await tap('Walk');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
