import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { DeviceError } from '@/services/device/errors';
import type { FilePicker, LocalFile } from '@/services/device/types';

const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // Converts an iPhone's HEIC photo to JPEG.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Measure the picker's copy of the file, because the reported size and type can be absent. */
function describeFile(uri: string, name?: string): LocalFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mimeType: file.type || 'application/octet-stream', sizeBytes: file.size };
}

function describeImage(result: ImagePicker.ImagePickerResult): LocalFile | null {
  const asset = result.assets?.[0];
  return asset ? describeFile(asset.uri, asset.fileName ?? undefined) : null;
}

export const filePicker: FilePicker = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    return asset ? describeFile(asset.uri, asset.name) : null;
  },
  async pickImage() {
    return describeImage(await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS));
  },
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw new DeviceError('camera_permission_denied');
    }
    return describeImage(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
  },
};
