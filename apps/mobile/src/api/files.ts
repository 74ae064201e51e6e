import type { FileKey } from "@ips/shared/contracts/files";
import { readPicked } from "../files/device-files";
import type { FileContent } from "../files/named-file";
import { http } from "./http";

export const filesApi = {
  async upload(uri: string): Promise<string> {
    const form = new FormData();
    form.append("file", await readPicked(uri));
    return (await http.upload<FileKey>("/uploads", form)).fileKey;
  },
  download: (fileKey: string, signal?: AbortSignal): Promise<FileContent> =>
    http.download(`/files/${fileKey}`, signal),
};
