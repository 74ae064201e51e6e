import { applyDecorators, HttpCode } from "@nestjs/common";
import { ApiResponse } from "@nestjs/swagger";
import type { ZodType } from "zod";

/** Sets a route's status and documents its body. Nothing is checked or stripped at run time. */
export function Answers(schema: ZodType, status: 200 | 201 = 200): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

export function AnswersNothing(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204 }));
}
