import { randomBytes } from "node:crypto";
import type { Link } from "@ips/shared/contracts/shipments";
import { RULES } from "@ips/shared/rules";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { AccountsService } from "../accounts/accounts.service";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { PublicAddress } from "../config/public-address";
import { ShipmentReader } from "../shipments/shipment-reader";
import { pickRecipient } from "../shipments/shipment-recipients";
import { holdShipment, type Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { linkUrl } from "./link-url";
import { links } from "./links.tables";
import { hasLapsed, type RecipientShare, shareOf } from "./recipient-share";

const TOKEN = /^[\w-]{22}$/;

export interface FollowedLink {
  id: string;
  shipmentId: string;
  share: RecipientShare;
}

@Injectable()
export class LinksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly address: PublicAddress,
    private readonly accounts: AccountsService,
    private readonly reader: ShipmentReader,
  ) {}

  /** A recipient has one link at a time, so asking again gives the same one. */
  share(owner: Viewer, shipmentId: string, recipientId: string): Promise<Link> {
    return this.database.transaction(async (tx) => {
      await this.accounts.lock(tx, owner.id);
      await holdShipment(tx, shipmentId, owner);
      const shipment = await this.reader.detail(shipmentId, owner);
      const now = this.clock.now();
      if (hasLapsed(shareOf(shipment, pickRecipient(shipment.recipients, recipientId)), now)) {
        throw Refusal.conflict("lapsed", `A link lapses ${RULES.linkDaysAfterDelivery} days after delivery.`);
      }
      const existing = shipment.links?.find((link) => link.recipientId === recipientId);
      if (existing) return existing;
      const token = randomBytes(16).toString("base64url");
      const { id } = one(
        await tx.insert(links).values({ shipmentId, recipientId, token, createdAt: now }).returning(),
      );
      await recordChange(tx, { ids: [shipmentId], actor: owner, now });
      return { id, recipientId, url: linkUrl(this.address, token) };
    });
  }

  withdraw(owner: Viewer, shipmentId: string, linkId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await holdShipment(tx, shipmentId, owner);
      const gone = await tx
        .delete(links)
        .where(and(eq(links.id, linkId), eq(links.shipmentId, shipmentId)))
        .returning();
      if (gone.length === 0) throw Refusal.notFound("link");
      await recordChange(tx, { ids: [shipmentId], actor: owner, now: this.clock.now() });
    });
  }

  /** Undefined for a link that never was, was withdrawn, or has lapsed. */
  async follow(token: string): Promise<FollowedLink | undefined> {
    if (!TOKEN.test(token)) return undefined;
    const [link] = await this.database.orm.select().from(links).where(eq(links.token, token));
    if (!link) return undefined;
    const shipment = await this.reader.forOffice(link.shipmentId);
    const share = shareOf(shipment, pickRecipient(shipment.recipients, link.recipientId));
    return hasLapsed(share, this.clock.now())
      ? undefined
      : { id: link.id, shipmentId: link.shipmentId, share };
  }
}
