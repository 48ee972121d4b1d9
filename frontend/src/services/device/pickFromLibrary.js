import { launchImageLibraryAsync } from 'expo-image-picker';

/** One photo from the system's picker, which needs no permission. Null if the user backs out. */
export async function pickFromLibrary() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) return null;
  const [{ uri, width, height }] = assets;
  return { uri, width, height };
}
