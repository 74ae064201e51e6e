import { type Page, pageOf, type PageQuery, pageQuerySchema } from "@ips/shared/contracts/common";
import { type Dashboard, dashboardSchema } from "@ips/shared/contracts/office";
import {
  type AttentionRow,
  attentionRowSchema,
  type CollectionDateChange,
  collectionDateChangeSchema,
  type RecipientCorrection,
  recipientCorrectionSchema,
  type Shipment,
  shipmentSchema,
} from "@ips/shared/contracts/shipments";
import { type WindowInput, windowInputSchema } from "@ips/shared/contracts/timeline";
import { Body, Controller, Get, Patch, Post, Put, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { ShipmentReader } from "../shipments/shipment-reader";
import { AttentionQueue } from "./attention-queue";
import { CorrectionsService } from "./corrections.service";
import { DashboardService } from "./dashboard.service";

@Controller()
@Roles("staff")
export class DeskController {
  constructor(
    private readonly dashboard: DashboardService,
    private readonly attention: AttentionQueue,
    private readonly corrections: CorrectionsService,
    private readonly reader: ShipmentReader,
  ) {}

  @Get("dashboard")
  @Answers(dashboardSchema)
  readDashboard(): Promise<Dashboard> {
    return this.dashboard.read();
  }

  @Get("shipments/attention")
  @Answers(pageOf(attentionRowSchema))
  listAttention(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<AttentionRow>> {
    return this.attention.list(query);
  }

  @Post("shipments/:id/collection-date")
  @Answers(shipmentSchema)
  async changeCollectionDate(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: collectionDateChangeSchema }) body: CollectionDateChange,
  ): Promise<Shipment> {
    await this.corrections.changeCollectionDate(caller, id, body);
    return this.reader.detail(id, caller);
  }

  @Patch("shipments/:id/recipients/:recipientId")
  @Answers(shipmentSchema)
  async correctRecipient(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @IdParam("recipientId") recipientId: string,
    @Body({ schema: recipientCorrectionSchema }) body: RecipientCorrection,
  ): Promise<Shipment> {
    await this.corrections.correctRecipient(caller, id, recipientId, body);
    return this.reader.detail(id, caller);
  }

  @Put("shipments/:id/window")
  @Answers(shipmentSchema)
  async setWindow(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: windowInputSchema }) body: WindowInput,
  ): Promise<Shipment> {
    await this.corrections.setWindow(caller, id, body);
    return this.reader.detail(id, caller);
  }
}
