import type { Shipment } from "@ips/shared/contracts/shipments";
import type { Query } from "@tanstack/react-query";
import { useEffect } from "react";
import { concatMap, Observable } from "../rx";
import { filesApi } from "../api/files";
import { isKept, keep, readKept } from "../files/device-files";
import { type NamedFile, PDF_TYPE } from "../files/named-file";
import { useOnline } from "../net/connection";
import { queryClient } from "./client";
import { detailsKey } from "./shipment-cache";

/** From the device where it is kept, else from the server. */
export async function readDocument(fileKey: string, title: string): Promise<NamedFile> {
  const bytes = (await readKept(fileKey)) ?? (await filesApi.download(fileKey)).bytes;
  return { title, type: PDF_TYPE, bytes };
}

async function keepDocument(fileKey: string): Promise<void> {
  if (!(await isKept(fileKey))) await keep(fileKey, (await filesApi.download(fileKey)).bytes);
}

/** The key of each document of the shipments at hand, and again whenever its shipment is stored. */
const documentKeys = new Observable<string>((subscriber) => {
  const cache = queryClient.getQueryCache();
  const tell = ({ queryKey, state }: Query): void => {
    if (!detailsKey.every((part, place) => part === queryKey[place])) return;
    for (const { fileKey } of (state.data as Shipment | undefined)?.documents ?? []) subscriber.next(fileKey);
  };
  cache.getAll().forEach(tell);
  return cache.subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success") tell(event.query);
  });
});

/** Saves the owner's documents on the device, opened or not, so that they can be read offline. */
export function DocumentKeeper(): null {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    // One that fails is tried again when its shipment is next loaded.
    const subscription = documentKeys
      .pipe(concatMap((key) => keepDocument(key).catch(() => undefined)))
      .subscribe();
    return () => subscription.unsubscribe();
  }, [online]);
  return null;
}
