import { Controller, Get, Res } from "@nestjs/common";
import { ApiOperation, ApiProduces } from "@nestjs/swagger";
import type { Response } from "express";
import { type Actor, Caller, Roles } from "../auth/access";
import { StreamHub } from "./stream-hub";

@Controller("shipments")
export class StreamController {
  constructor(private readonly hub: StreamHub) {}

  @Get("stream")
  @Roles("customer", "staff")
  @ApiProduces("text/event-stream")
  @ApiOperation({
    summary: "Sends `ready`, then `shipment-updated` for each change, and `heartbeat` every 15 seconds",
  })
  stream(@Caller() caller: Actor, @Res() response: Response): Promise<void> {
    return this.hub.openForUser(response, caller);
  }
}
