import { addPlot, addRecord, newAccount } from '../../../tests/support/server/server.mjs';
import { LEAF_PHOTO, SKY_PHOTO } from '../../samples/closeUpPaths.mjs';

const pickFromGallery = ({ t, chooseFiles }, photo) => chooseFiles(t('diagnosis.gallery'), photo);

const seeThreeCandidates = ({ page }) =>
  page.getByRole('progressbar').filter({ hasText: '%' }).nth(2).waitFor();

async function identifyOnVine(visitor) {
  const { t, tap, see, shot, text } = visitor;
  await see(t('diagnosis.known.title'));
  await shot('start');

  await pickFromGallery(visitor, SKY_PHOTO);
  await see(t('diagnosis.verdict.noPlant'));
  await shot('no-plant');

  await tap(t('terms.organ.fruit'));
  await pickFromGallery(visitor, LEAF_PHOTO);
  await see(t('diagnosis.verdict.uncertain'));
  await shot('untaught-organ', text(t('diagnosis.verdict.uncertain')));

  await tap(t('terms.organ.leaf'));
  await seeThreeCandidates(visitor);
  await shot('candidates');
  await shot('checks', text(t('diagnosis.check.title')));
  await shot('before-saving', text(t('diagnosis.place.fromGallery')));
  await tap(t('diagnosis.save'));
  await see(t('diagnosis.recorded'));
  await seeThreeCandidates(visitor);
  await shot('observation');
}

async function annotate({ page, t, tap, fill, see, shot, text, back }) {
  await tap(t('diagnosis.own.add'));
  await tap(t('diseases.grape__downy_mildew.name'));
  await fill(t('diagnosis.own.notes'), 'Row 12, by the ditch.');
  await shot('own-diagnosis-form');
  await tap(t('common.save'));
  await see(t('common.edit'));
  await shot('own-diagnosis');

  await tap(t('diagnosis.place.correct'));
  await page
    .getByRole('dialog')
    .getByLabel(t('plots.map.label'))
    .click({ position: { x: 110, y: 120 } });
  await shot('correct-position');
  await tap(t('diagnosis.place.use'));
  await shot('position', text(t('diagnosis.place.source.manual', { coordinates: '' })));
  await back();
  await shot('list', text(t('diseases.grape__downy_mildew.name')));
}

async function photographOliveOffline(visitor) {
  const { t, tap, see, shot, setOffline } = visitor;
  await see(t('diagnosis.known.title'));
  await shot('olive');
  await setOffline(true);
  await tap(t('diagnosis.camera'));
  await see(t('diagnosis.takePhoto'));
  await shot('camera');
  await tap(t('diagnosis.takePhoto'));
  await see(t('diagnosis.offline'));
  await shot('offline');
  await tap(t('diagnosis.save'));
  await see(t('diagnosis.queued'));
  await shot('queued');
  await setOffline(false);
  await seeThreeCandidates(visitor);
  await shot('olive-observation', visitor.text(t('diagnosis.why.fewPhotos')));
  await tap(t('diagnosis.delete'));
  await see(t('diagnosis.list.empty'));
}

async function confirmOnLemons({ t, tap, shot, text, back }) {
  const zinc = t('diseases.citrus__zinc_deficiency.name');
  await tap(/HLB/);
  await shot('regulated', text(t('diagnosis.regulated.message')));
  await tap(`${t('diagnosis.check.confirm')}: ${zinc}`);
  await shot('confirmed', text(t('diagnosis.check.undo')));
  await shot('confirmed-observation', text(t('diagnosis.recorded')));
  await back();
  await shot('confirmed-in-list', text(`${zinc} · ${t('diagnosis.check.confirmed')}`));
}

async function reviewCoconuts({ t, tap, see, shot, text, back }) {
  await tap(new RegExp(`^${t('diagnosis.verdict.uncertain')}`));
  await shot('coconut', text(t('diagnosis.why.neverSeenHealthy')));
  await back();
  await tap(t('plots.overview.shortcut.Diagnosis'));
  await see(t('diagnosis.noSpecies'));
  await shot('no-species');
  await back();
}

async function addObservedPlot(account, plotFields, probabilities) {
  const plot = await addPlot(account, plotFields);
  const candidates = Object.entries(probabilities).map(([disease, probability]) => ({
    disease,
    probability,
  }));
  await addRecord(account, 'observations', {
    plotId: plot.id,
    status: 'identified',
    plant: true,
    candidates,
  });
}

export async function visit(visitor) {
  const { t, signIn, openPlot, tap, back } = visitor;
  const account = await newAccount();
  await addPlot(account, { name: 'Vigna Nuova' });
  await addPlot(account, { name: 'Oliveta', crop: 'olive' });
  await addObservedPlot(
    account,
    { name: 'Limonaia', crop: 'citrus', species: 'lemon' },
    { citrus__greening: 0.412, citrus__zinc_deficiency: 0.204, citrus__leaf_miner: 0.031 },
  );
  await addObservedPlot(
    account,
    { name: 'Palmeto', crop: 'tropical', species: null },
    { coconut__leaf_rot: 0.29 },
  );
  await signIn(account);

  await openPlot('Vigna Nuova');
  await tap(t('plots.overview.shortcut.Diagnosis'));
  await identifyOnVine(visitor);
  await annotate(visitor);

  await back();
  await openPlot('Limonaia');
  await confirmOnLemons(visitor);

  await back();
  await openPlot('Palmeto');
  await reviewCoconuts(visitor);

  await back();
  await openPlot('Oliveta');
  await tap(t('plots.overview.shortcut.Diagnosis'));
  await photographOliveOffline(visitor);
}
