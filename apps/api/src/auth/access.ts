import type { Role } from "@ips/shared/people";
import { applyDecorators, createParamDecorator, SetMetadata } from "@nestjs/common";
import { ApiBearerAuth, ApiExtension } from "@nestjs/swagger";
import type { Request } from "express";

/** The signed-in user who makes a call. */
export interface Actor {
  id: string;
  role: Role;
  sessionId: string;
  /** When the access token runs out. */
  expiresAt: Date;
}

export type CallerRequest = Request & { actor?: Actor };
export type Access = "anyone" | readonly Role[];

export const ACCESS = Symbol("access");

/** Who may call a route, or every route of a controller. With neither this nor `Public`, nobody may. */
export function Roles(...roles: Role[]): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata(ACCESS, roles), ApiBearerAuth(), ApiExtension("x-roles", roles));
}

export function Public(): ClassDecorator & MethodDecorator {
  return SetMetadata(ACCESS, "anyone");
}

export const Caller = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<CallerRequest>().actor,
);
