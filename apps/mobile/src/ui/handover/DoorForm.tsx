import { showMoment } from "@ips/shared/date-wording";
import { counted, describeGoods } from "@ips/shared/goods";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AtDoor } from "../../handover/handover-state";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { MomentInput } from "../desk/MomentInput";
import { Choice } from "../form/Choice";
import { Column } from "../Layout";
import { useIsOffline } from "../Offline";
import { Screen } from "../Screen";
import { DoorFacts } from "./DoorFacts";
import { NoSignal } from "./NoSignal";
import { SealEntry } from "./SealEntry";
import { SixDigits } from "./SixDigits";
import { useMinutesLocked } from "./use-lock";

interface DoorFormProps extends AtDoor {
  mayDateBack: boolean;
  officePhone: string | undefined;
  children: ReactNode;
}

export function DoorForm(props: DoorFormProps): ReactElement {
  const { visit, phase, problems, setback, mayDateBack, officePhone, onEnter, onSend } = props;
  const { door, recipientId, entries, unanswered } = visit;
  const minutesLocked = useMinutesLocked(door.lockedUntil);
  const offline = useIsOffline();
  const sending = phase === "sending";
  const collecting = door.due === "collection";
  const ready = minutesLocked === 0 && (collecting || recipientId !== undefined);
  const awaited = unanswered !== undefined && !sending;
  const marked = Object.values(problems).some(Boolean) ? "Check the marked field." : undefined;
  const refusal = setback && !setback.noAnswer ? setback.message : marked;
  const unsealed =
    collecting && door.sealRequested && door.seals.length + entries.seals.length === 0 && !entries.nextSeal;
  const sealReminder = unsealed ? "Seals were asked for. Enter them first." : undefined;
  const reminder = awaited ? "No answer yet. Your entries are kept." : sealReminder;

  // Beside the button, so that the verdict is in view however far the form has been scrolled.
  const footer = ready && (
    <>
      <Callout kind={refusal ? "error" : "notice"} message={refusal ?? reminder} />
      <Button
        label={awaited ? "Retry" : `Confirm ${door.due}`}
        busy={sending}
        needsConnection
        onPress={onSend}
      />
    </>
  );

  return (
    <Screen title={door.number} width="form" back={sending ? undefined : props.onLeave} footer={footer}>
      {door.lockedUntil && minutesLocked > 0 && (
        <Callout
          kind="error"
          title={`Locked for ${counted(minutesLocked, "minute")}`}
          message={`Too many wrong codes. Do not hand the goods over. Try again after ${showMoment(new Date(door.lockedUntil))}.`}
        />
      )}
      {(awaited || offline) && (
        <NoSignal
          message="Your entries are kept, even if you go on to another door. Retry when you have a signal."
          officePhone={officePhone}
        />
      )}
      {props.children}
      <Column style={sending && styles.frozen}>
        {door.recipients.length > 1 && (
          <Choice
            label="Who is receiving?"
            options={door.recipients.map(({ recipientId: value, name, city, items }) => ({
              value,
              label: name,
              hint: `${city} · ${describeGoods(items)}`,
            }))}
            value={recipientId}
            onChange={props.onPickRecipient}
          />
        )}
        {(collecting || recipientId) && <DoorFacts visit={visit} />}
        {ready && (
          <>
            <SixDigits
              label={collecting ? "Collection code" : "Delivery code"}
              hint={`Ask the ${collecting ? "sender" : "recipient"} for their six digits.`}
              value={entries.code}
              error={problems.code}
              editable={!sending}
              onChange={(code) => onEnter({ code })}
              // At a collection the seals come next, and cannot be added once it is confirmed.
              onSubmit={collecting || offline ? undefined : onSend}
            />
            {collecting && (
              <SealEntry
                entries={entries}
                requested={door.sealRequested}
                error={problems.seals}
                onEnter={onEnter}
              />
            )}
            {mayDateBack && (
              <MomentInput
                value={entries.earlier}
                error={problems.at}
                onChange={(earlier) => onEnter({ earlier })}
              />
            )}
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ frozen: { pointerEvents: "none" } });
