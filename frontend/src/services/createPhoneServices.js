import { backgroundTask } from './device/backgroundTask';
import { basics } from './device/basics';
import { camera } from './device/camera';
import CloudSurface from './device/CloudSurface';
import { dialogs } from './device/dialogs';
import { files } from './device/files';
import { network } from './device/network';
import { notifier } from './device/notifier';
import { photos } from './device/photos';
import { position } from './device/position';
import WhenPicker from './device/WhenPicker';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { createSignedUrlStore } from './media/createSignedUrlStore';

/** Every real service but the map, which needs a token. */
export function createPhoneServices(firebase) {
  const server = createFirebaseServices(firebase);
  return {
    ...basics,
    ...server,
    media: createSignedUrlStore({ callables: server.callables, files }),
    backgroundTask,
    camera,
    dialogs,
    files,
    network,
    notifier,
    photos,
    position,
    CloudSurface,
    WhenPicker,
  };
}
