import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { fileName, type NamedFile } from "./named-file";

const keptFolder = (): Directory => new Directory(Paths.document, "documents");
/** The system may empty this one when it needs the room. */
const shownFolder = (): Directory => new Directory(Paths.cache, "shown");

function placeIn(folder: Directory, name: string): File {
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function writeShown(name: string, bytes: Uint8Array): File {
  const file = placeIn(shownFolder(), name);
  file.write(bytes);
  return file;
}

export const readPicked = async (uri: string): Promise<Blob> => new File(uri);

export const isKept = async (key: string): Promise<boolean> => new File(keptFolder(), key).exists;

export async function readKept(key: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const file = new File(keptFolder(), key);
  return file.exists ? file.bytes() : undefined;
}

export async function keep(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  // Moved into place once whole, so that a full disk never leaves half a document.
  writeShown(key, bytes).moveSync(placeIn(keptFolder(), key), { overwrite: true });
}

export async function forgetFiles(): Promise<void> {
  for (const folder of [keptFolder(), shownFolder()]) if (folder.exists) folder.delete();
}

/** An address that an Image can show, until it is released. */
export const addressOf = (file: NamedFile): string => writeShown(fileName(file), file.bytes).uri;

export function releaseAddress(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const viewFile = (file: NamedFile): Promise<void> =>
  shareAsync(addressOf(file), { mimeType: file.type, dialogTitle: file.title });

/** Saves a copy in a folder that the user picks. False if they pick none. */
export async function saveCopy(file: NamedFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    // ERR_PICKER_CANCELLED on Android, ERR_FILE_PICKING_CANCELLED on iOS.
    if (!error.code?.endsWith("_CANCELLED")) throw error;
  });
  if (!folder) return false;
  await writeShown(fileName(file), file.bytes).copy(folder, { overwrite: true });
  return true;
}
