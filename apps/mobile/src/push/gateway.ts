export interface PushMessage {
  /** The same for each copy of one change. */
  id: string;
  shipmentId: string;
  title: string;
  body: string;
}

/** Where messages come from. A push vendor would be a second implementation. */
export interface PushGateway {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Fed from within the app, so it delivers only while the app is running. */
class LocalPushGateway implements PushGateway {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private readonly delivered = new Set<string>();
  private registered = false;

  async register(): Promise<void> {
    this.registered = true;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    this.registered = false;
    this.delivered.clear();
  }

  emit(message: PushMessage): void {
    if (!this.registered || this.delivered.has(message.id)) return;
    this.delivered.add(message.id);
    for (const handler of this.handlers) handler(message);
  }
}

export const pushGateway = new LocalPushGateway();

/** The device's own notifications. */
export interface Tray {
  askPermission(): Promise<unknown>;
  show(message: PushMessage): Promise<unknown>;
  /** Returns a function that removes the handler. */
  onOpen(handler: (shipmentId: string) => void): () => void;
  clear(): Promise<unknown>;
}
