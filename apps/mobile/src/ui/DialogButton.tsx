import { type ReactElement, type ReactNode, useState } from "react";
import { Button, type ButtonProps } from "./Button";

interface DialogButtonProps extends Omit<ButtonProps, "onPress"> {
  children: (close: () => void) => ReactNode;
}

/** A button for a change that is made in a dialog. */
export function DialogButton({ children, ...button }: DialogButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" compact needsConnection onPress={() => setOpen(true)} {...button} />
      {open && children(() => setOpen(false))}
    </>
  );
}

/** What a dialog with a form takes. It closes once `onSave` resolves. */
export interface SavingProps<Input> {
  onSave: (input: Input) => Promise<unknown>;
  onClose: () => void;
}
