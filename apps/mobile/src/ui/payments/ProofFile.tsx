import type { PaymentProof } from "@ips/shared/contracts/files";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { type OpenFile, Picture } from "../files/Picture";
import type { Loadable } from "../Loaded";
import { useAttempt } from "../use-attempt";

interface ProofFileProps {
  proof: PaymentProof;
  number: string;
  /** Undefined for a PDF. */
  picture: Loadable<string> | undefined;
  height: number;
  onOpenFile: OpenFile;
}

export function ProofFile({ proof, number, picture, height, onOpenFile }: ProofFileProps): ReactElement {
  const { busy, failure, attempt } = useAttempt();
  const open = (): Promise<unknown> => onOpenFile(proof.fileKey, `Proof of payment ${number}`);
  return picture ? (
    <Picture picture={picture} label="Proof of payment" size={{ height }} onOpen={open} />
  ) : (
    <>
      <Button
        label="Open the PDF"
        icon={FileText}
        variant="secondary"
        busy={busy}
        needsConnection
        onPress={() => attempt(open)}
      />
      <Callout kind="error" message={failure} />
    </>
  );
}
