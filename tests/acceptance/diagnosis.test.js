import { act, screen, waitFor } from '@testing-library/react-native';
import { LEAF_PHOTO, SKY_PHOTO } from '../../dev/samples/closeUpPaths.mjs';
import { tapMap } from '../support/phone/map';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const probabilities = () => screen.findAllByLabelText(/^Probability: /);

async function openIdentification(plotFields) {
  const account = await server.newAccount();
  const plot = await server.addPlot(account, plotFields);
  const phone = await openApp(account);
  await openPlot(plot.name);
  await tap('Identify');
  return phone;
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

async function openObservation(role, disease = 'grape__esca') {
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

test('a fruit plot with no species is asked for it, and a pear is then said to be untaught', async () => {
  await openIdentification({ crop: 'fruit', species: null });
  await tap('Set the species');
  await tap('Pear');
  await tap('Save plot');
  expect(await screen.findByText(/has not been taught this species/)).toBeVisible();
});

test('a coconut disease comes with the warning that a healthy palm would get one too', async () => {
  await openObservation('viewer', 'coconut__leaf_rot');
  expect(await screen.findByText(/seen this species only when sick/)).toBeVisible();
});

test('a corrected position outlasts a change of photo', async () => {
  const phone = await openIdentification();
  await pickFromGallery(phone, SKY_PHOTO);
  await correctPosition();
  await pickFromGallery(phone, LEAF_PHOTO);
  await probabilities();
  expect(screen.getByText(/^Set on the map/)).toBeVisible();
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
  await tap('Peacock spot');
  await save();
  expect(await screen.findByText('No automatic diagnosis')).toBeVisible();
  expect(screen.getByLabelText('Calculate a dose: Peacock spot')).toBeVisible();
  expect(screen.getByText(/^Set on the map/)).toBeVisible();
});

test('a candidate becomes the target of the dose calculator', async () => {
  await openObservation('editor');
  await tap('Calculate a dose: Esca');
  expect(await screen.findByDisplayValue('Esca')).toBeVisible();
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
  expect(screen.queryByLabelText(/^(Delete observation|Add your diagnosis|Change)$/)).toBeNull();
});
