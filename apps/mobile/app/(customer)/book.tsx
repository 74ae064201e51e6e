import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { type BookingLink, useNewBooking } from "../../src/query/booking";
import { BookingView } from "../../src/ui/booking/BookingView";

export default function BookRoute(): ReactElement {
  const booking = useNewBooking(useLocalSearchParams<BookingLink>(), ({ id }) =>
    router.replace(`/shipments/${id}`),
  );
  return <BookingView {...booking} onGetQuote={() => router.push("/quotes/new")} />;
}
