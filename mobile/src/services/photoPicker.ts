import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export async function pickPhoto(): Promise<PhotoPickResult> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) {
    return { status: 'denied' };
  }
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const uri = assets?.[0]?.uri;
  return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
}
