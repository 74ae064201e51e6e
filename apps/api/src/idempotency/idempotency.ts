import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  SetMetadata,
} from "@nestjs/common";
import { from, lastValueFrom, type Observable } from "rxjs";
import type { CallerRequest } from "../auth/access";
import { digest } from "../common/digest";
import { Refusal } from "../common/refusal";
import { StoredAnswers } from "./stored-answers";

export const NEVER_STORED = Symbol("never stored");
const LONGEST_KEY = 200;

/** For a POST whose request or answer holds a password or a one-time code. Its Idempotency-Key is ignored. */
export function NeverStored(): MethodDecorator {
  return SetMetadata(NEVER_STORED, true);
}

function contentOf(request: CallerRequest & { file?: { buffer: Buffer } }): string {
  return request.file ? digest(request.file.buffer) : JSON.stringify(request.body);
}

/** Honours a signed-in caller's Idempotency-Key. */
@Injectable()
export class Idempotency implements NestInterceptor {
  constructor(private readonly answers: StoredAnswers) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const key = request.get("Idempotency-Key");
    if (!key || !request.actor) return next.handle();
    if (key.length > LONGEST_KEY) {
      throw Refusal.invalid({
        "Idempotency-Key": `An Idempotency-Key has at most ${LONGEST_KEY} characters.`,
      });
    }
    const requestHash = digest(`${request.originalUrl} ${contentOf(request)}`);
    const call = { userId: request.actor.id, keyHash: digest(key), requestHash };
    return from(this.answers.once(call, () => lastValueFrom(next.handle())));
  }
}
