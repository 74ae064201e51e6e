import { LIMITS } from "@ips/shared/limits";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Dialog } from "../Dialog";
import { FilePicker } from "../files/FilePicker";
import { useIsOffline } from "../Offline";
import { Text } from "../Text";
import { showToast } from "../toast";
import { useAttempt } from "../use-attempt";

interface UploadDialogProps {
  title: string;
  onUpload: (uri: string) => Promise<unknown>;
  onClose: () => void;
}

export function UploadDialog({ title, onUpload, onClose }: UploadDialogProps): ReactElement {
  const offline = useIsOffline();
  const { busy, failure, attempt } = useAttempt();
  // The file that got no verdict, so that a retry need not photograph it again.
  const [unsent, setUnsent] = useState<string>();
  const send = (uri: string): Promise<void> =>
    attempt(async () => {
      await onUpload(uri).catch((error: Error & { transient?: boolean }) => {
        setUnsent(error.transient ? uri : undefined);
        throw error;
      });
      showToast("Proof sent for review");
      onClose();
    });
  return (
    <Dialog title={title} onClose={onClose}>
      <Text tone="secondary">
        {`A photo or screenshot that shows the amount and the reference, or a PDF of up to ${LIMITS.uploadBytes / 2 ** 20} MB.`}
      </Text>
      <Callout
        message={busy ? "Uploading…" : offline ? "You are offline. Uploading needs a connection." : null}
      />
      <Callout kind="error" message={failure} />
      {failure && unsent ? <Button label="Retry" needsConnection onPress={() => send(unsent)} /> : null}
      <FilePicker
        sources={["camera", "gallery", "pdf"]}
        most={1}
        disabled={busy || offline}
        onPicked={([uri]) => uri && send(uri)}
      />
    </Dialog>
  );
}
