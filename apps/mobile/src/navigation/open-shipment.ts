import { router } from "expo-router";

export const openShipment = (id: string): void => router.navigate(`/shipments/${id}`);
