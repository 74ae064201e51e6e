import type { Handover } from "@ips/shared/contracts/handover";
import { randomUUID } from "expo-crypto";
import { useCallback, useEffect, useState } from "react";
import type { RequestFailure } from "../api/errors";
import { handoverApi } from "../api/handover";
import type { AtDoor, HandoverState, Setback } from "../handover/handover-state";
import { newVisit, type Problems, readHandover, type Visit } from "../handover/visit";
import { forgetVisit, keepVisit, useKeptVisits, withKeptWork } from "./kept-visits";
import { useWrite } from "./use-write";

type Shown = Pick<AtDoor, "visit" | "phase" | "problems" | "setback">;

const entering = (visit: Visit): Shown => ({ visit, phase: "entering", problems: {}, setback: undefined });

function toSetback({ message, transient, status, code }: RequestFailure): Setback {
  // Neither a rate limit nor a Wi-Fi sign-in page says what became of an earlier try.
  return { message, noAnswer: transient || status === 429 || code === "not_the_api" };
}

/** The same submission keeps its key, so that the server acts on it once; a changed one gets its own. */
function withSubmission(visit: Visit, body: Handover): Visit & Required<Pick<Visit, "unanswered">> {
  const { unanswered } = visit;
  const repeated = unanswered && JSON.stringify(unanswered.body) === JSON.stringify(body);
  return { ...visit, unanswered: repeated ? unanswered : { key: randomUUID(), body } };
}

function afterFailure(sent: Visit, failure: RequestFailure): Shown {
  const setback = toSetback(failure);
  if (setback.noAnswer) return { ...entering(sent), setback };
  const visit = { ...sent, unanswered: undefined };
  // Sending a wrong code again would spend another attempt.
  const withoutCode = { ...visit, entries: { ...visit.entries, code: "" } };
  if (failure.code === "wrong_code") return { ...entering(withoutCode), setback };
  if (failure.code === "locked") {
    return entering({
      ...withoutCode,
      door: { ...visit.door, lockedUntil: String(failure.body.lockedUntil) },
    });
  }
  const { seals, at }: Problems = failure.fields ?? {};
  return { ...entering(visit), ...(seals || at ? { problems: { seals, at } } : { setback }) };
}

/** `linked` is a shipment number to look up at once. Nothing is ever sent but by a press. */
export function useHandover(linked: string | undefined): HandoverState {
  const [shown, setShown] = useState<Shown>();
  const visits = useKeptVisits();
  const open = useCallback((visit: Visit): void => setShown(entering(withKeptWork(visit))), []);
  const { mutate, ...lookUp } = useWrite(handoverApi.lookUp);
  const find = useCallback(
    (typed: string): void => mutate(typed, { onSuccess: (door) => open(newVisit(door)) }),
    [mutate, open],
  );

  useEffect(() => {
    if (linked) find(linked);
  }, [linked, find]);

  const submit = async (visit: Visit, body: Handover): Promise<void> => {
    const sent = withSubmission(visit, body);
    const waiting: Shown = { ...entering(sent), phase: "sending" };
    keepVisit(sent);
    setShown(waiting);
    try {
      await handoverApi.handOver(sent.door.id, body, sent.unanswered.key);
      forgetVisit(sent);
      setShown({ ...waiting, phase: "done" });
    } catch (error) {
      const failure = error as RequestFailure;
      if (failure.code === "signed_out") return;
      const next = afterFailure(sent, failure);
      keepVisit(next.visit);
      setShown(next);
    }
  };

  return {
    finding: {
      busy: lookUp.isPending,
      setback: lookUp.error ? toSetback(lookUp.error) : undefined,
      onFind: find,
      onRetry: () => find(lookUp.variables ?? ""),
    },
    atDoor: shown && {
      ...shown,
      onPickRecipient: (recipientId) => open(newVisit(shown.visit.door, recipientId)),
      onEnter: (change) => {
        const visit = { ...shown.visit, entries: { ...shown.visit.entries, ...change } };
        keepVisit(visit);
        setShown({ ...shown, visit, problems: {} });
      },
      onSend: () => {
        const read = readHandover(shown.visit);
        if ("body" in read) void submit(shown.visit, read.body);
        else setShown({ ...shown, problems: read.problems });
      },
      onLeave: () => setShown(undefined),
    },
    unfinished: {
      visits,
      onResume: open,
      onRetry: (visit) => visit.unanswered && void submit(visit, visit.unanswered.body),
      onDiscard: forgetVisit,
    },
  };
}
