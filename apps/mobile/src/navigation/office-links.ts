import { router } from "expo-router";

// Declared once, so that a memoised row is given the same function each time.
export const goTo = (path: string): void => router.push(path);
export const openShipment = (id: string): void => goTo(`/office/shipments/${id}`);
