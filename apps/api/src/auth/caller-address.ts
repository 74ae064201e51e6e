import { createParamDecorator } from "@nestjs/common";
import type { Request } from "express";
import { subscriberOf } from "../config/addresses";

/** The network that a call came from, as throttles count it. */
export const CallerAddress = createParamDecorator((_data: unknown, context) =>
  subscriberOf(context.switchToHttp().getRequest<Request>().ip),
);
