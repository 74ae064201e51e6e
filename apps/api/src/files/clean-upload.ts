import { LIMITS } from "@ips/shared/limits";
import { fileTypeFromBuffer } from "file-type";
import { Refusal } from "../common/refusal";

export interface StoredFile {
  contentType: string;
  bytes: Buffer;
}

const UNREADABLE = "That picture is damaged or cut off. Take or save it again.";

/** Writing the pixels again, upright, leaves behind the location and every other tag. */
async function redraw(bytes: Buffer, format: "jpeg" | "png"): Promise<Buffer> {
  // Loaded on first use, to keep start-up quick.
  const { default: sharp } = await import("sharp");
  const picture = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = await picture.metadata();
  if (width * height > LIMITS.uploadPixels) {
    throw Refusal.tooLarge(`A picture may have at most ${LIMITS.uploadPixels / 1e6} megapixels.`);
  }
  return (
    format === "png" ? picture.png({ compressionLevel: 2 }) : picture.jpeg({ optimiseCoding: false })
  ).toBuffer();
}

/** Judges a file by its content, whatever its name or declared type. */
export async function cleanUpload(bytes: Buffer): Promise<StoredFile> {
  const contentType = (await fileTypeFromBuffer(bytes))?.mime;
  if (contentType === "application/pdf") return { contentType, bytes };
  if (contentType !== "image/jpeg" && contentType !== "image/png") {
    throw Refusal.wrongFileType("That file is not a JPEG, PNG or PDF.");
  }
  const redrawn = await redraw(bytes, contentType === "image/png" ? "png" : "jpeg").catch(
    (error: unknown) => {
      throw error instanceof Refusal ? error : Refusal.wrongFileType(UNREADABLE);
    },
  );
  return { contentType, bytes: redrawn };
}
