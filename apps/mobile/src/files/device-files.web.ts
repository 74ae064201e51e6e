import { fileName, type NamedFile } from "./named-file";

const cacheName = "documents";
/** Long enough for a tab or a download to have read the file. */
const handOverMs = 60_000;

const kept = (key: string): Promise<Response | undefined> => caches.match(`/files/${key}`, { cacheName });

export const readPicked = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const isKept = async (key: string): Promise<boolean> => (await kept(key)) !== undefined;

export async function readKept(key: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const response = await kept(key);
  return response && new Uint8Array(await response.arrayBuffer());
}

export async function keep(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await (await caches.open(cacheName)).put(`/files/${key}`, new Response(bytes));
}

export async function forgetFiles(): Promise<void> {
  await caches.delete(cacheName);
}

export const addressOf = ({ bytes, type }: NamedFile): string =>
  URL.createObjectURL(new Blob([bytes], { type }));

export const releaseAddress = (uri: string): void => URL.revokeObjectURL(uri);

function passingAddress(file: NamedFile): string {
  const uri = addressOf(file);
  setTimeout(() => releaseAddress(uri), handOverMs);
  return uri;
}

export async function viewFile(file: NamedFile): Promise<void> {
  // A browser blocks the new tab when the file took long to come.
  if (!window.open(passingAddress(file))) await saveCopy(file);
}

export async function saveCopy(file: NamedFile): Promise<boolean> {
  Object.assign(document.createElement("a"), {
    href: passingAddress(file),
    download: fileName(file),
  }).click();
  return true;
}
