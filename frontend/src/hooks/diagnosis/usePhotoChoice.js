import { MAX_PHOTO_MEGAPIXELS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

function refuseAsUnreadable() {
  throw new Refusal('diagnosis.unreadable');
}

/** Hands `onChosen` a photo from the gallery or the camera, resized for upload. */
export function usePhotoChoice(onChosen) {
  const { photos, clock } = useServices();

  const { run, ...progress } = useAction(async (taken) => {
    const original = taken ?? (await photos.pick().catch(refuseAsUnreadable));
    if (!original) return;
    if (original.width * original.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
      throw new Refusal('diagnosis.tooLarge', { megapixels: MAX_PHOTO_MEGAPIXELS });
    }
    const { uri } = await photos.shrink(original).catch(refuseAsUnreadable);
    onChosen({ uri, capturedAt: clock.now(), fromGallery: !taken });
  });

  return { pickFromGallery: () => run(null), keepTaken: run, ...progress };
}
