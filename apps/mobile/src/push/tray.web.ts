import type { Tray } from "./gateway";

const shown = new Set<Notification>();
let openShipment: ((shipmentId: string) => void) | undefined;

export const tray: Tray = {
  askPermission: async () => Notification.requestPermission(),

  async show({ id, shipmentId, title, body }) {
    if (Notification.permission !== "granted") return;
    // With a tag, two tabs show one notification between them.
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.addEventListener("click", () => {
      window.focus();
      notification.close();
      openShipment?.(shipmentId);
    });
  },

  onOpen(handler) {
    openShipment = handler;
    return () => {
      openShipment = undefined;
    };
  },

  async clear() {
    for (const notification of shown) notification.close();
    shown.clear();
  },
};
