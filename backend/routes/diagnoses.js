import { CROPS, ORGANS, SPECIES } from '@leafwall/core/records/enums.js';
import { observationPhotoKey, recordPrefix } from '@leafwall/core/records/mediaKeys.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { choiceOf, id, optional } from '@leafwall/core/records/schemas/fields.js';
import { object, string } from 'yup';
import { Observation } from '../models/Observation.js';
import { Plot } from '../models/Plot.js';

const loadService = () => import('../services/diagnosis/identifier.js');

/** Answers before anything is saved. It takes the crop, since a new plot may still be in the phone's queue. */
export const identifyPhoto = {
  roles: EDITING_ROLES,
  input: object({
    crop: choiceOf(CROPS),
    species: optional(choiceOf(SPECIES)),
    organ: choiceOf(ORGANS),
    photoBase64: string().defined(),
  }),
  async handle({ crop, species, organ, photoBase64 }) {
    const { identify } = await loadService();
    return identify(Buffer.from(photoBase64, 'base64'), { crop, species, organ });
  },
};

async function outcomeOf(bytes, subject) {
  const { identify } = await loadService();
  try {
    return {
      status: 'identified',
      ...(await identify(bytes, subject)),
      error: null,
      errorValues: null,
    };
  } catch (failure) {
    if (!(failure instanceof Refusal)) throw failure;
    return { status: 'failed', candidates: [], error: failure.reason, errorValues: failure.values };
  }
}

/** Identifies a saved observation from its uploaded photo, so that no result comes from a phone. */
export const diagnoseObservation = {
  roles: EDITING_ROLES,
  input: object({ observationId: id() }),
  async handle({ workspaceId, observationId }, { media }) {
    const observation = await Observation.get(workspaceId, observationId);
    if (observation.status === 'identified') return;
    const photoKey = observationPhotoKey(observation);
    const uploaded = await media.list(recordPrefix('observations', observation));
    if (!uploaded.includes(photoKey)) throw new Refusal('diagnosis.photoMissing');

    const { crop, species } = await Plot.get(workspaceId, observation.plotId);
    const outcome = await outcomeOf(await media.read(photoKey), {
      crop,
      species,
      organ: observation.organ,
    });
    await Observation.update(workspaceId, observationId, { photoKey, ...outcome });
  },
};
