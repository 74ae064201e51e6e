import notifee, { AndroidImportance, type Event, EventType, type Notification } from "@notifee/react-native";
import { Platform } from "react-native";
import type { Tray } from "./gateway";

const channel = { id: "shipments", name: "Shipment updates", importance: AndroidImportance.HIGH };

/** On Android notifee reads a title and a body as HTML. */
const plain = (text: string): string =>
  Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;

let openShipment: ((shipmentId: string) => void) | undefined;

function open(notification: Notification | undefined): void {
  const shipmentId = notification?.data?.shipmentId;
  if (typeof shipmentId === "string") openShipment?.(shipmentId);
}

async function openIfPressed({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
}

notifee.onBackgroundEvent(openIfPressed);

export const tray: Tray = {
  askPermission: () => notifee.requestPermission(),

  async show({ id, shipmentId, title, body }) {
    const channelId = await notifee.createChannel(channel);
    await notifee.displayNotification({
      id,
      title: plain(title),
      body: plain(body),
      data: { shipmentId },
      android: { channelId, pressAction: { id: "default" } },
      ios: { threadId: shipmentId },
    });
  },

  onOpen(handler) {
    openShipment = handler;
    // The press that started the app came before there was a handler.
    void notifee.getInitialNotification().then((initial) => open(initial?.notification));
    const stopListening = notifee.onForegroundEvent(openIfPressed);
    return () => {
      openShipment = undefined;
      stopListening();
    };
  },

  clear: () => notifee.cancelAllNotifications(),
};
