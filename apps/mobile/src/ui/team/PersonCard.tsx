import type { ResetCode, User } from "@ips/shared/contracts/accounts";
import { showMoment } from "@ips/shared/date-wording";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { ConfirmDialog } from "../ConfirmDialog";
import { Row } from "../Layout";
import { ListRow } from "../ListRow";
import { Text } from "../Text";
import { roleNames } from "./role-names";

export interface PersonActions {
  onSetDisabled: (change: { id: string; disabled: boolean }) => Promise<unknown>;
  onIssueCode: (id: string) => Promise<ResetCode>;
}

export function PersonCard({
  user,
  own,
  ...actions
}: PersonActions & { user: User; own: boolean }): ReactElement {
  const [asking, setAsking] = useState<"access" | "code">();
  const [issued, setIssued] = useState<ResetCode>();
  const close = (): void => setAsking(undefined);
  const disabled = user.disabledAt !== null;
  const verb = disabled ? "Enable" : "Disable";
  return (
    <Card aria-label={`${user.name}, ${user.email}`}>
      <ListRow
        title={own ? `${user.name} (you)` : user.name}
        detail={[user.email, user.phone].filter(Boolean).join(" · ")}
      />
      <Row spread wrap>
        <Row wrap>
          <Chip label={roleNames[user.role]} tone={user.role === "customer" ? "secondary" : "green"} />
          {disabled && <Chip label="Disabled" tone="error" />}
        </Row>
        {!own && (
          <Row wrap>
            {!disabled && (
              <Button label="Reset password" variant="secondary" compact onPress={() => setAsking("code")} />
            )}
            <Button label={verb} variant="secondary" compact onPress={() => setAsking("access")} />
          </Row>
        )}
      </Row>
      {issued && (
        <Card tone="green">
          <Text variant="figure" tabular selectable testID="reset-code">
            {issued.code}
          </Text>
          <Text tone="green">
            They enter this under “Forgot your password?”. It works once, until{" "}
            {showMoment(new Date(issued.expiresAt))}.
          </Text>
        </Card>
      )}
      {asking === "code" && (
        <ConfirmDialog
          title={`Reset code for ${user.name}`}
          message="Whoever has the code can take over the account. Give it in person, or by ringing the number on file."
          confirmLabel="Issue a code"
          onConfirm={() => actions.onIssueCode(user.id).then(setIssued)}
          onClose={close}
        />
      )}
      {asking === "access" && (
        <ConfirmDialog
          title={`${verb} ${user.name}?`}
          message={
            disabled ? "They can sign in again." : "They are signed out everywhere, and cannot sign in."
          }
          confirmLabel={`${verb} account`}
          danger={!disabled}
          onConfirm={() => actions.onSetDisabled({ id: user.id, disabled: !disabled })}
          onClose={close}
        />
      )}
    </Card>
  );
}
