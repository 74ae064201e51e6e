import type { Entries, Problems, Visit } from "./visit";

export interface Setback {
  message: string;
  /** The server gave no verdict. */
  noAnswer: boolean;
}

export interface Finding {
  busy: boolean;
  setback: Setback | undefined;
  /** Takes a shipment number, or what a QR code holds. */
  onFind: (typed: string) => void;
  onRetry: () => void;
}

export interface AtDoor {
  visit: Visit;
  phase: "entering" | "sending" | "done";
  problems: Problems;
  setback: Setback | undefined;
  onPickRecipient: (recipientId: string) => void;
  onEnter: (change: Partial<Entries>) => void;
  onSend: () => void;
  onLeave: () => void;
}

export interface Unfinished {
  visits: Visit[];
  onResume: (visit: Visit) => void;
  onRetry: (visit: Visit) => void;
  onDiscard: (visit: Visit) => void;
}

export interface HandoverState {
  finding: Finding;
  atDoor: AtDoor | undefined;
  unfinished: Unfinished;
}
