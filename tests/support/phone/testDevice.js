import { randomUUID } from 'node:crypto';
import { TextInput, View } from 'react-native';
import { sampleWalkPaths } from '../../../dev/samples/sampleWalkPaths.mjs';
import { createMemoryNotifier } from '../../../dev/stand-ins/memoryNotifier';
import { createSampleCamera } from '../../../dev/stand-ins/sampleCamera';
import { createSamplePosition } from '../../../dev/stand-ins/samplePosition';
import { privacyPolicyUrl } from '../../../dev/stand-ins/samplePrivacyPolicy';
import { steadyNetwork } from '../../../dev/stand-ins/steadyNetwork';
import SvgMap from '../../../dev/stand-ins/SvgMap';
import { createErrorLog } from '../../../frontend/src/services/createErrorLog';
import { createMemoryStorage } from './memoryStorage';
import { createNodeFiles } from './nodeFiles';
import { createNodePhotos } from './nodePhotos';

/** Keeps each question in `asked`, and gives `answer`. */
function createDialogs() {
  const dialogs = {
    asked: [],
    answer: true,
    sharedTexts: [],
    shareText: async (message) => dialogs.sharedTexts.push(message),
    async confirm(question) {
      dialogs.asked.push(question);
      return dialogs.answer;
    },
  };
  return dialogs;
}

const clock = { now: () => new Date().toISOString() };

/** The parts of a phone that outlast the app being closed. Its files are in `folder`. */
export const createTestDevice = (folder) => ({
  clock,
  errorLog: createErrorLog({ storage: createMemoryStorage(), clock, about: 'A test phone' }),
  newId: randomUUID,
  locale: { language: 'en', units: 'metric' },
  storage: createMemoryStorage(),
  camera: createSampleCamera({ uris: sampleWalkPaths() }),
  dialogs: createDialogs(),
  files: createNodeFiles(folder),
  network: steadyNetwork,
  notifier: createMemoryNotifier(),
  photos: createNodePhotos(),
  position: createSamplePosition(),
  privacyPolicyUrl,
  CloudSurface: () => <View />,
  MapSurface: SvgMap,
  WhenPicker: ({ label, onPick }) => <TextInput aria-label={label} onChangeText={onPick} />,
});
