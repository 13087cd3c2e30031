import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where expo-document-picker and expo-image-picker write their copies, on both platforms. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

/** Return a file, not yet created, in a directory that `deleteTemporaryFiles` deletes. */
export function getTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}
