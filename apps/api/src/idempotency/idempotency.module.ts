import { Global, Module, RequestMethod, type Type, UseInterceptors } from "@nestjs/common";
import { METHOD_METADATA, MODULE_METADATA } from "@nestjs/common/constants";
import { ApiHeader } from "@nestjs/swagger";
import { Idempotency, NEVER_STORED } from "./idempotency";
import { StoredAnswers } from "./stored-answers";

@Global()
@Module({ providers: [StoredAnswers], exports: [StoredAnswers] })
class IdempotencyModule {}

function honourKeys({ prototype }: Type): void {
  for (const [name, method] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
    if (!method.value || Reflect.getMetadata(METHOD_METADATA, method.value) !== RequestMethod.POST) continue;
    if (Reflect.getMetadata(NEVER_STORED, method.value)) continue;
    UseInterceptors(Idempotency)(prototype, name, method);
    ApiHeader({ name: "Idempotency-Key", required: false })(prototype, name, method);
  }
}

/**
 * Puts the interceptor last on every POST route of these modules. A global one would slow every GET,
 * and would run before an upload has been read, holding a transaction open meanwhile.
 */
export function withIdempotentPosts(modules: Type[]): Type[] {
  for (const module of modules) Reflect.getMetadata(MODULE_METADATA.CONTROLLERS, module)?.forEach(honourKeys);
  return [IdempotencyModule, ...modules];
}
