import type { Shipment } from "@ips/shared/contracts/shipments";
import type { UseQueryResult } from "@tanstack/react-query";
import { filesApi } from "../api/files";
import { paymentsApi } from "../api/payments";
import { saveCopy, viewFile } from "../files/device-files";
import { readDocument } from "./documents";
import { openUpload } from "./files";
import { useOffice } from "./office";
import { type ProofReview, useProofPicture, useProofReview } from "./proof-review";
import { detailsKey } from "./shipment-cache";
import { useWrite } from "./use-write";

interface ShipmentPapers {
  shipment: Shipment | undefined;
  instructions: string | undefined;
  picture: UseQueryResult<string> | undefined;
  review: ProofReview;
  onOpenFile: typeof openUpload;
  onUpload: (proof: { shipmentId: string; uri: string }) => Promise<unknown>;
  onView: (fileKey: string, title: string) => Promise<void>;
  /** False if the user backed out. */
  onDownload: (fileKey: string, title: string) => Promise<boolean>;
}

const upload: ShipmentPapers["onUpload"] = async ({ shipmentId, uri }) =>
  paymentsApi.submit(shipmentId, await filesApi.upload(uri));

/** What the Payment and Documents sections need, for the owner or for staff. */
export function useShipmentPapers(shipment: Shipment | undefined): ShipmentPapers {
  return {
    shipment,
    instructions: useOffice().data?.paymentInstructions,
    picture: useProofPicture(shipment?.paymentProof),
    review: useProofReview(),
    onOpenFile: openUpload,
    onUpload: useWrite(upload, { refreshes: [[...detailsKey, shipment?.id]] }).mutateAsync,
    onView: async (fileKey, title) => viewFile(await readDocument(fileKey, title)),
    onDownload: async (fileKey, title) => saveCopy(await readDocument(fileKey, title)),
  };
}
