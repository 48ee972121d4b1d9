import { act, screen, waitFor } from '@testing-library/react-native';
import { BLURRED_LEAF_PHOTO, LEAF_PHOTO, SKY_PHOTO } from '../../dev/samples/closeUpPaths.mjs';
import { TemporaryFailure } from '../../frontend/src/services/TemporaryFailure';
import { tapMap } from '../support/phone/map';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const probabilities = () => screen.findAllByLabelText(/^Probability: /);
const savedObservations = ({ workspaceId }) => server.collection('observations').list(workspaceId);

async function openIdentification(plotFields) {
  const account = await server.newAccount();
  const plot = await server.addPlot(account, plotFields);
  const phone = await openApp(account);
  await openPlot(plot.name);
  await tap('Identify');
  return { ...phone, plot };
}

async function pickFromGallery(phone, photo) {
  phone.services.photos.willPick(photo);
  await tap('Gallery');
}

async function save() {
  await tap('Save observation');
  await screen.findByLabelText('Delete observation');
}

async function correctPosition() {
  await tap('Change');
  await act(async () => tapMap(150, 150));
  await tap('Use this position');
}

async function openObservation(role, disease = 'grape__erineum_mite') {
  const owner = await server.newAccount();
  const plot = await server.addPlot(owner);
  const candidates = [{ disease, probability: 0.812 }];
  const observation = await server.addRecord(owner, 'observations', {
    plotId: plot.id,
    status: 'identified',
    plant: true,
    candidates,
  });
  await openApp(await server.joinAs(role, owner));
  await openPlot(plot.name);
  await tap(/ · 81\.2%/);
  return observation;
}

test('8. Disease identification: a gallery leaf gives three diseases with probabilities, and saving creates an observation with a location', async () => {
  const phone = await openIdentification();
  await pickFromGallery(phone, LEAF_PHOTO);
  expect(await probabilities()).toHaveLength(3);
  expect(screen.getAllByText(/^\d+\.\d%$/)).toHaveLength(3);

  await save();
  expect(await probabilities()).toHaveLength(3);
  expect(screen.getByText('From GPS: 43.47120, 11.33120')).toBeVisible();
});

test('a photo with no plant in it says so', async () => {
  await pickFromGallery(await openIdentification(), SKY_PHOTO);
  expect(await screen.findByText('No plant detected')).toBeVisible();
});

test('an organ that the model was not taught is uncertain, beside its symptom guide', async () => {
  const phone = await openIdentification();
  await tap('Flower');
  await pickFromGallery(phone, LEAF_PHOTO);
  expect(await probabilities()).toHaveLength(3);
  expect(screen.getByText('Uncertain result')).toBeVisible();
  expect(screen.getByText('Grey mould (botrytis)')).toBeVisible();
});

test("a peach plot does not list apple's diseases as known", async () => {
  await openIdentification({ crop: 'fruit', species: 'peach' });
  expect(await screen.findByText(/bacterial spot/i)).toBeVisible();
  expect(screen.queryByText(/scab/i)).toBeNull();
});

test('a fruit plot with no species is asked for it, and an almond is then said to be untaught', async () => {
  await openIdentification({ crop: 'fruit', species: null });
  await tap('Set the species');
  await tap('Almond');
  await tap('Save plot');
  expect(await screen.findByText(/has not been taught this species/)).toBeVisible();
});

test('a regulated disease says to tell the plant health service', async () => {
  await openObservation('viewer', 'citrus__greening');
  expect(await screen.findByText(/tell your plant health service/)).toBeVisible();
});

test('a corrected position outlasts a change of photo', async () => {
  const phone = await openIdentification();
  await pickFromGallery(phone, SKY_PHOTO);
  await correctPosition();
  await pickFromGallery(phone, LEAF_PHOTO);
  await probabilities();
  expect(screen.getByText(/^Set on the map/)).toBeVisible();
});

test('a server that does not answer is not taken for a lost connection', async () => {
  const phone = await openIdentification();
  jest.spyOn(phone.services.callables, 'call').mockRejectedValue(new TemporaryFailure());
  await pickFromGallery(phone, LEAF_PHOTO);
  expect(await screen.findByText(/^The server did not answer in time/)).toBeVisible();
});

test('a photo saved offline is identified at the next start with a signal', async () => {
  const phone = await openIdentification();
  await act(() => phone.faults.set({ offline: true }));
  await pickFromGallery(phone, LEAF_PHOTO);
  await save();
  expect(screen.getByText(/^Saved on this phone/)).toBeVisible();

  await phone.restart();
  await openPlot('Top field');
  await tap(/, Leaf · /);
  expect(await probabilities()).toHaveLength(3);
});

test("an olive observation keeps the user's diagnosis and corrected position", async () => {
  await pickFromGallery(await openIdentification({ crop: 'olive' }), LEAF_PHOTO);
  await correctPosition();
  await tap('Add your diagnosis');
  await tap('Olive cercospora leaf spot');
  await save();
  expect(screen.getByLabelText('Calculate a dose: Olive cercospora leaf spot')).toBeVisible();
  expect(screen.getByText(/^Set on the map/)).toBeVisible();
});

test('a candidate becomes the target of the dose calculator', async () => {
  await openObservation('editor');
  await tap('Calculate a dose: Grape erineum mite');
  expect(await screen.findByDisplayValue('Grape erineum mite')).toBeVisible();
});

test('asking for a dose before saving keeps the observation', async () => {
  const phone = await openIdentification();
  await pickFromGallery(phone, BLURRED_LEAF_PHOTO);
  await tap(/^Calculate a dose: /);
  await waitFor(async () => expect(await savedObservations(phone.plot)).toHaveLength(1));
});

test('planning a spray from an unsaved photo asks to discard nothing', async () => {
  const phone = await openIdentification();
  await pickFromGallery(phone, BLURRED_LEAF_PHOTO);
  await tap(/^Calculate a dose: /);
  await tap('Axial');
  await fill('Tree row volume (TRV)', '6400');
  await fill('Tank size', '1000');
  await tap('kg/ha');
  await fill('Label dose', '2');
  await tap('Save as planned operation');
  await screen.findByLabelText('Edit plot');
  expect(phone.services.dialogs.asked).toEqual([]);
});

test('one tap saves the observation with the candidate that the grower confirmed', async () => {
  const phone = await openIdentification();
  await pickFromGallery(phone, LEAF_PHOTO);
  await tap('Confirm and save: Healthy vine');
  await waitFor(async () =>
    expect(await savedObservations(phone.plot)).toMatchObject([
      { confirmedDisease: 'grape__healthy' },
    ]),
  );
});

test("an editor confirms a candidate of a teammate's observation", async () => {
  const observation = await openObservation('editor');
  await tap('Confirm: Grape erineum mite');
  await waitFor(async () =>
    expect(await savedObservations(observation)).toMatchObject([
      { confirmedDisease: 'grape__erineum_mite' },
    ]),
  );
});

test('saving notes keeps a diagnosis that a teammate made while the form was open', async () => {
  const { workspaceId, id } = await openObservation('editor');
  const observations = server.collection('observations');
  await tap('Add your diagnosis');
  await observations.update(workspaceId, id, { ownDiagnosis: 'Sunburn' });
  await screen.findAllByText('Sunburn', { includeHiddenElements: true });
  await fill('Notes', 'Row 12');
  await tap('Save');
  await waitFor(async () =>
    expect(await observations.list(workspaceId)).toMatchObject([
      { ownDiagnosis: 'Sunburn', notes: 'Row 12' },
    ]),
  );
});

test('a deleted observation leaves the plot', async () => {
  await openObservation('editor');
  await tap('Delete observation');
  expect(await screen.findByText(/^None yet/)).toBeVisible();
});

test('a viewer reads an observation with no edit controls', async () => {
  await openObservation('viewer');
  await probabilities();
  expect(
    screen.queryByLabelText(/^(Delete observation|Add your diagnosis|Change|Confirm: .*)$/),
  ).toBeNull();
});
