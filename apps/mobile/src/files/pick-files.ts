import { LIMITS } from "@ips/shared/limits";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { PDF_TYPE } from "./named-file";

export type FileSource = "camera" | "gallery" | "pdf";

/** Small print stays readable, and the JPEG is far under the upload limit. */
const mostPixels = 6_000_000;
const acceptedTypes = ["image/jpeg", "image/png"];

async function fitForUpload({
  uri,
  width,
  height,
  mimeType = "",
  fileSize = 0,
}: ImagePickerAsset): Promise<string> {
  const scale = Math.sqrt(mostPixels / (width * height));
  if (scale >= 1 && fileSize <= LIMITS.uploadBytes && acceptedTypes.includes(mimeType)) return uri;
  const context = ImageManipulator.manipulate(uri);
  if (scale < 1) context.resize({ width: Math.floor(width * scale) });
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } finally {
    image.release();
    context.release();
  }
}

/** The addresses of up to `most` files, ready to upload; none if the user backs out. */
export async function pickFiles(source: FileSource, most: number): Promise<string[] | "camera denied"> {
  if (source === "pdf") {
    const { assets } = await getDocumentAsync({ type: PDF_TYPE, base64: false });
    return assets?.map(({ uri }) => uri) ?? [];
  }
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "camera denied";
  const { assets } = await (source === "camera"
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }));
  const uris: string[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) uris.push(await fitForUpload(asset));
  return uris;
}
