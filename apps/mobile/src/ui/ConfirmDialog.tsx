import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Callout } from "./Callout";
import { Dialog } from "./Dialog";
import { Text } from "./Text";
import { useAttempt } from "./use-attempt";

export interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** False for an action that stays on the device. */
  needsConnection?: boolean;
  /** The dialog closes when this resolves, and shows the message if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    danger,
    needsConnection = true,
    onConfirm,
    onClose,
    children,
  } = props;
  const { busy, failure, attempt } = useAttempt();
  const confirm = (): Promise<void> =>
    attempt(async () => {
      await onConfirm();
      onClose();
    });
  return (
    <Dialog title={title} onClose={onClose}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      <Callout kind="error" message={failure} />
      <Button
        label={confirmLabel}
        variant={danger ? "danger" : "primary"}
        busy={busy}
        needsConnection={needsConnection}
        onPress={confirm}
      />
      <Button label="Not now" variant="quiet" onPress={onClose} />
    </Dialog>
  );
}
