import * as ImagePicker from 'expo-image-picker';

import { discardCopy } from './files';
import { stripPhoto } from './strip';

/** `uris` are stripped copies. The rest of the choice could not be read, or was more than there is room for. */
export type Picked = { uris: string[]; unreadable: number; leftOut: number };

/** The system's picker needs no permission on either phone, so the app asks for none. It still respects a refusal. */
export async function isPhotoAccessRefused(): Promise<boolean> {
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  return status === ImagePicker.PermissionStatus.DENIED;
}

async function choose(room: number): Promise<ImagePicker.ImagePickerAsset[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
  });
  return assets ?? [];
}

export async function pickPhotos(room: number): Promise<Picked> {
  const picked: Picked = { uris: [], unreadable: 0, leftOut: 0 };
  // One at a time, since each takes 48 MB at 12 megapixels.
  for (const asset of await choose(room)) {
    if (picked.uris.length === room) picked.leftOut += 1;
    else {
      await stripPhoto(asset).then(
        (uri) => picked.uris.push(uri),
        () => (picked.unreadable += 1),
      );
    }
    discardCopy(asset.uri);
  }
  return picked;
}
