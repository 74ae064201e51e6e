import {
  type DoorView,
  doorViewSchema,
  type Handover,
  type HandoverDone,
  handoverDoneSchema,
  handoverSchema,
  lookupQuerySchema,
  sealInputSchema,
  sealVoidSchema,
} from "@ips/shared/contracts/handover";
import { type Seal, sealSchema } from "@ips/shared/contracts/shipments";
import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { DoorLookup } from "./door-lookup";
import { HandoverService } from "./handover.service";
import { SealsService } from "./seals.service";

@Controller("shipments")
export class HandoverController {
  constructor(
    private readonly doors: DoorLookup,
    private readonly handovers: HandoverService,
    private readonly seals: SealsService,
  ) {}

  @Get("lookup")
  @Roles("agent", "staff")
  @Answers(doorViewSchema)
  lookUp(@Query({ schema: lookupQuerySchema }) query: { q: string }): Promise<DoorView> {
    return this.doors.find(query.q);
  }

  @Post(":id/handover")
  @Roles("agent", "staff")
  @Answers(handoverDoneSchema)
  async handOver(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: handoverSchema }) body: Handover,
  ): Promise<HandoverDone> {
    await this.handovers.handOver(caller, id, body);
    return { ok: true };
  }

  @Post(":id/seals")
  @Roles("staff")
  @Answers(sealSchema, 201)
  recordSeal(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: sealInputSchema }) body: { code: string },
  ): Promise<Seal> {
    return this.seals.record(caller, id, body.code);
  }

  @Post(":id/seals/:sealId/void")
  @Roles("staff")
  @Answers(sealSchema)
  voidSeal(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @IdParam("sealId") sealId: string,
    @Body({ schema: sealVoidSchema }) body: { note: string },
  ): Promise<Seal> {
    return this.seals.void(caller, id, sealId, body.note);
  }
}
