import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { fileAt } from './file-at';

export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Undefined when the person picks none. */
export async function pickPhoto(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.8,
    // An iPhone then hands over a JPEG, not HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] && fileAt(assets[0]);
}

export async function pickDocument(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0] && fileAt(assets[0]);
}
