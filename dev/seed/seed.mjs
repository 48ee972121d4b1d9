import { Plot } from '@leafwall/backend/models/Plot.js';
import { Sprayer } from '@leafwall/backend/models/Sprayer.js';
import { workspaceCollection } from '@leafwall/backend/models/workspaceCollection.js';
import { buildMap } from '@leafwall/backend/routes/maps.js';
import { boundaryFields } from '@leafwall/core/geo/boundaryFields.js';
import { localPlane } from '@leafwall/core/geo/localPlane.js';
import { plotFieldsSchema } from '@leafwall/core/records/schemas/plot.js';
import { getFirestore } from 'firebase-admin/firestore';
import { connectAdmin } from '../stack/connectAdmin.mjs';
import { projectId, urlOf } from '../stack/environment.mjs';
import { createLocalMedia } from '../stand-ins/localMedia.mjs';
import { FARM_CENTRE, MAP, PLOTS } from './sampleFarm.mjs';
import { SAMPLE_PRODUCTS } from './sampleProducts.mjs';
import { SAMPLE_SPRAYER } from './sampleSprayer.mjs';
import { seedMembers } from './seedMembers.mjs';
import { seedOperations } from './seedOperations.mjs';
import { seedScans } from './seedScans.mjs';
import { seedTraps } from './seedTraps.mjs';
import { TODAY_PLOTS } from './todayStates.mjs';

// Every id is fixed, so a seed that was interrupted can simply run again.
const WORKSPACE_ID = 'sample-farm';

async function seedPlots(author) {
  const plots = {};
  for (const { id, corners, ...fields } of [...PLOTS, ...TODAY_PLOTS]) {
    const ring = [...corners, corners[0]].map(localPlane(FARM_CENTRE).toDegrees);
    const place = boundaryFields({ type: 'Polygon', coordinates: [ring] });
    await Plot.set(WORKSPACE_ID, id, {
      ...author,
      ...plotFieldsSchema.cast({ ...fields, ...place }),
    });
    plots[id] = await Plot.get(WORKSPACE_ID, id);
  }
  return plots;
}

async function seedProducts(author) {
  for (const { id, ...product } of SAMPLE_PRODUCTS) {
    await workspaceCollection('products').set(WORKSPACE_ID, id, { ...author, ...product });
  }
}

function seedSprayer(author) {
  const { id, ...sprayer } = SAMPLE_SPRAYER;
  return Sprayer.set(WORKSPACE_ID, id, { ...author, ...sprayer });
}

connectAdmin(projectId);
const seeded = getFirestore().doc('dev/seeded');

if (!(await seeded.get()).exists) {
  const createdAt = new Date().toISOString();
  const author = { ownerId: await seedMembers(WORKSPACE_ID, createdAt), createdAt };
  const plots = await seedPlots(author);
  await seedProducts(author);
  await seedSprayer(author);
  await seedOperations(plots, author);
  await seedTraps(plots, author);
  const media = createLocalMedia({ url: urlOf('media') });
  await seedScans(plots, { author, media });
  await buildMap.handle(
    { workspaceId: WORKSPACE_ID, ...MAP },
    { media, clock: { now: () => createdAt } },
  );
  await seeded.set({ createdAt });
}
