/** The figures of the trade that the server enforces and the screens explain. */
export const RULES = {
  bookingLeadDays: 2,
  handoverAttempts: 5,
  handoverLockMinutes: 30,
  quietDays: 14,
  linkDaysAfterDelivery: 30,
  leastQuoteDescription: 30,
  leastPassword: 8,
} as const;

export const NO_ROUTE_MESSAGE = "No published route for your area – request a quote or contact us";
