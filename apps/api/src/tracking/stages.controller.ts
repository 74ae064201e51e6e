import { reasonSchema, type ReasonInput } from "@ips/shared/contracts/common";
import {
  type BulkMove,
  bulkMoveSchema,
  type BulkResult,
  bulkResultSchema,
  type StageMove,
  stageMoveSchema,
} from "@ips/shared/contracts/moves";
import {
  type Cancellation,
  cancellationSchema,
  type Confirmation,
  confirmationSchema,
  type Shipment,
  shipmentSchema,
} from "@ips/shared/contracts/shipments";
import { Body, Controller, Post } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { ShipmentReader } from "../shipments/shipment-reader";
import { DecisionsService } from "./decisions.service";
import { StagesService } from "./stages.service";

@Controller("shipments")
@Roles("staff")
export class StagesController {
  constructor(
    private readonly decisions: DecisionsService,
    private readonly stages: StagesService,
    private readonly reader: ShipmentReader,
  ) {}

  @Post(":id/confirm")
  @Answers(shipmentSchema)
  async confirm(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: confirmationSchema }) body: Confirmation,
  ): Promise<Shipment> {
    await this.decisions.confirm(caller, id, body.collectionDate);
    return this.reader.detail(id, caller);
  }

  @Post(":id/reject")
  @Answers(shipmentSchema)
  async reject(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) body: ReasonInput,
  ): Promise<Shipment> {
    await this.decisions.reject(caller, id, body.reason);
    return this.reader.detail(id, caller);
  }

  @Post(":id/cancel")
  @Roles("customer", "staff")
  @Answers(shipmentSchema)
  async cancel(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: cancellationSchema }) body: Cancellation,
  ): Promise<Shipment> {
    await this.decisions.cancel(caller, id, body.reason);
    return this.reader.detail(id, caller);
  }

  @Post(":id/stage")
  @Answers(shipmentSchema)
  async move(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: stageMoveSchema }) body: StageMove,
  ): Promise<Shipment> {
    await this.stages.moveOne(caller, id, body);
    return this.reader.detail(id, caller);
  }

  @Post("bulk-stage")
  @Answers(bulkResultSchema)
  moveMany(@Caller() caller: Actor, @Body({ schema: bulkMoveSchema }) body: BulkMove): Promise<BulkResult> {
    return this.stages.moveMany(caller, body);
  }
}
