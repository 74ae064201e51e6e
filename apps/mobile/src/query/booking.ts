import type { Office } from "@ips/shared/contracts/office";
import type { Quote } from "@ips/shared/contracts/quotes";
import type { Recipient, RecipientInput } from "@ips/shared/contracts/recipients";
import type { Route } from "@ips/shared/contracts/routes";
import type { Shipment } from "@ips/shared/contracts/shipments";
import { daySchema } from "@ips/shared/contracts/common";
import { readPostcode } from "@ips/shared/postcodes";
import type { UseQueryResult } from "@tanstack/react-query";
import { bookingsApi } from "../api/bookings";
import { useProfile } from "../auth/sessions";
import { chosenRecipients, newDraft } from "../booking/draft";
import type { Facts } from "../booking/steps";
import type { BookingCalls } from "../booking/use-stepper";
import { type KeptDraft, useKeptDraft } from "./booking-draft";
import { useOffice } from "./office";
import { pricesKey, usePriceRules } from "./prices";
import { quotesKey, useQuote } from "./quotes";
import { recipientsKey, useRecipients } from "./recipients";
import { routesKey, useRoutes } from "./routes";
import { keepShipment } from "./shipments";
import { useWrite } from "./use-write";

export type BookingLink = Partial<Record<"routeId" | "date" | "quoteId", string>>;

interface NewBooking extends KeptDraft, BookingCalls {
  facts: Facts;
  quote: Quote | undefined;
  routes: UseQueryResult<Route[]> | null;
  recipients: UseQueryResult<Recipient[]>;
  office: UseQueryResult<Office>;
  onAddRecipient: (recipient: RecipientInput) => Promise<Recipient>;
}

export function useNewBooking(
  { routeId, date, quoteId }: BookingLink,
  onBooked: (shipment: Shipment) => void,
): NewBooking {
  const profile = useProfile();
  const linked = daySchema.safeParse(date).success ? { routeId, collectionDate: date } : {};
  const quote = useQuote(quoteId).data;
  // The profile's town would be wrong for a quote from another postcode.
  const place =
    quote && quote.postcode !== profile.postcode ? { postcode: quote.postcode, city: null } : profile;
  const kept = useKeptDraft(quoteId ?? "priced", newDraft(place), linked);
  const postcode = readPostcode(kept.draft.postcode, profile.country);
  const routes = useRoutes(postcode?.whole ? { postcode: postcode.prefixes[0] } : null);
  const rules = usePriceRules().data?.filter((rule) => rule.currency === profile.currency);
  const { recipients, onSave } = useRecipients();
  const refreshes = [routesKey, pricesKey, recipientsKey, quotesKey];
  const price = useWrite(bookingsApi.price, { refreshes });
  const book = useWrite(bookingsApi.book, {
    refreshes,
    onSuccess: (shipment) => {
      keepShipment(shipment);
      kept.onDiscard();
      onBooked(shipment);
    },
  });
  return {
    ...kept,
    quote,
    facts: {
      country: profile.country,
      quoted: Boolean(quoteId),
      rules: quoteId ? undefined : rules,
      covering: routes.data?.filter((route) => route.matchedBy === "postcode"),
      chosen: chosenRecipients(kept.draft, recipients.data ?? []),
    },
    routes: postcode?.whole ? routes : null,
    recipients,
    office: useOffice(),
    onAddRecipient: onSave,
    onPrice: (booking) => price.mutateAsync({ ...booking, quoteId }),
    onBook: (booking) => book.mutateAsync({ ...booking, quoteId }),
  };
}
