import { Param } from "@nestjs/common";
import { z } from "zod";
import { Refusal } from "./refusal";

const idSchema = z.guid();

/** A uuid in the path. Anything else names nothing, so it is a 404. */
export function IdParam(name = "id"): ParameterDecorator {
  return Param(name, {
    transform(value: string): string {
      if (!idSchema.safeParse(value).success) throw Refusal.notFound("item");
      return value.toLowerCase();
    },
  });
}
