import type { Booking, Pricing } from "@ips/shared/contracts/bookings";
import { showMoney } from "@ips/shared/money";
import { useState } from "react";
import { chosenRoute, type Draft, toBooking } from "./draft";
import { type Facts, type Problems, problemsAt, type Step, stepAtFault, STEPS } from "./steps";

type Failure = Error & { code?: string; fields?: Record<string, string> };

export interface BookingCalls {
  onPrice: (booking: Booking) => Promise<Pricing>;
  onBook: (booking: Booking) => Promise<unknown>;
}

/** A booking with the server's price for it. Exactly this is shown, and then submitted. */
export interface Priced {
  booking: Booking;
  pricing: Pricing;
  /** The total that was on show before the price changed. */
  earlierTotal?: string;
}

interface Place {
  step: Step;
  /** The user has tried to go on, so the step's problems are shown. */
  tried?: boolean;
  /** The server's refusal, which stands until the draft that it was about changes. */
  refusal?: { message: string; draft: string };
  priced?: Priced;
}

export interface Stepper extends Pick<Place, "step" | "priced"> {
  problems: Problems;
  refusal: string | undefined;
  busy: boolean;
  forward: () => Promise<void>;
  /** Undefined on the first step. */
  back: (() => void) | undefined;
}

export function useStepper(draft: Draft, facts: Facts, { onPrice, onBook }: BookingCalls): Stepper {
  const [place, setPlace] = useState<Place>({ step: "Items" });
  const [busy, setBusy] = useState(false);
  const { step, priced } = place;
  const index = STEPS.indexOf(step);
  const hasProblems = (each: Step): boolean => Object.keys(problemsAt(each, draft, facts)).length > 0;

  const review = async (booking: Booking, earlierTotal?: string): Promise<void> =>
    setPlace({ step: "Review", priced: { booking, pricing: await onPrice(booking), earlierTotal } });

  const submit = ({ booking, pricing }: Priced): Promise<unknown> =>
    onBook({ ...booking, expectedTotal: pricing.total }).catch((failure: Failure) => {
      if (failure.code !== "total_changed") throw failure;
      return review(booking, showMoney(pricing.total, pricing.currency));
    });

  const advance = async (): Promise<unknown> => {
    if (priced) return submit(priced);
    // An earlier step can go wrong meanwhile, as when its date is withdrawn.
    const blocked = STEPS.slice(0, index + 1).find(hasProblems);
    if (blocked) return setPlace({ step: blocked, tried: true });
    const next = STEPS[index + 1] ?? "Review";
    if (next !== "Review") return setPlace({ step: next });
    return review(toBooking(draft, chosenRoute(draft, facts.covering ?? []), facts.chosen));
  };

  const forward = async (): Promise<void> => {
    setBusy(true);
    await advance().catch(({ message, fields }: Failure) => {
      const atFault = stepAtFault(fields);
      setPlace({
        ...(atFault ? { step: atFault } : place),
        refusal: { message, draft: JSON.stringify(draft) },
      });
    });
    setBusy(false);
  };

  const previous = STEPS[index - 1];
  return {
    step,
    priced,
    busy,
    forward,
    problems: place.tried ? problemsAt(step, draft, facts) : {},
    refusal: place.refusal?.draft === JSON.stringify(draft) ? place.refusal.message : undefined,
    back:
      previous &&
      (() => {
        if (!busy) setPlace({ step: previous });
      }),
  };
}
