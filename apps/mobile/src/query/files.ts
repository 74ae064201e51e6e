import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { filesApi } from "../api/files";
import { addressOf, releaseAddress, viewFile } from "../files/device-files";
import { queryClient } from "./client";

const picturesKey = "pictures";

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === "removed" && query.queryKey[0] === picturesKey && query.state.data)
    releaseAddress(query.state.data);
});

/** An address on this device for each of the server's pictures. A key's content never changes. */
export function usePictures(fileKeys: string[]): UseQueryResult<string>[] {
  return useQueries({
    queries: fileKeys.map((fileKey) => ({
      queryKey: [picturesKey, fileKey],
      queryFn: async () => addressOf({ title: fileKey, ...(await filesApi.download(fileKey)) }),
      staleTime: Infinity,
    })),
  });
}

/** Shows an upload in the device's own viewer. */
export async function openUpload(fileKey: string, title: string): Promise<void> {
  await viewFile({ title, ...(await filesApi.download(fileKey)) });
}
