import { useEffect, useEffectEvent, useState } from "react";
import { onSignOut } from "../auth/sessions";
import type { PushGateway } from "./gateway";
import { tray } from "./tray";

/** A device may refuse notifications or lack them, and the screens show every change anyway. */
const whereAllowed = (attempt: Promise<unknown>): void => void attempt.catch(() => undefined);

onSignOut(() => whereAllowed(tray.clear()));

interface NotificationOptions {
  /** Permission is asked for once there is something to be told about. */
  worthAsking: boolean;
  onOpen: (shipmentId: string) => void;
}

/** Shows each of the gateway's messages in the tray. Returns the latest, for a screen reader. */
export function useNotifications(gateway: PushGateway, { worthAsking, onOpen }: NotificationOptions): string {
  const [latest, setLatest] = useState("");
  const open = useEffectEvent(onOpen);

  useEffect(() => {
    const stopListening = gateway.onMessage((message) => {
      setLatest(`${message.title}. ${message.body}`);
      whereAllowed(tray.show(message));
    });
    const stopOpening = tray.onOpen((shipmentId) => open(shipmentId));
    void gateway.register();
    return () => {
      stopListening();
      stopOpening();
      void gateway.unregister();
    };
  }, [gateway]);

  useEffect(() => {
    if (worthAsking) whereAllowed(tray.askPermission());
  }, [worthAsking]);

  return latest;
}
