import type { Problem } from "@ips/shared/contracts/common";
import type { ZodType } from "zod";

type Extra = Record<string, unknown>;

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

const MOST_FIELDS = 50;

/** An answer of "no", with a message fit to show. Throw it from anywhere in a call. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Extra = {},
  ) {
    super(message);
  }

  get body(): Problem {
    return { code: this.code, message: this.message, ...this.extra };
  }

  /** 400, with a message for each field by its dotted path. */
  static invalid(fields: Record<string, string>): Refusal {
    const [first = "Check what you entered.", ...others] = Object.values(fields);
    const more = others.length === 1 ? "1 more field needs" : `${others.length} more fields need`;
    return new Refusal(400, "invalid", others.length ? `${first} ${more} a look.` : first, { fields });
  }

  static fromIssues(issues: readonly Issue[]): Refusal {
    const fields: Record<string, string> = {};
    for (const { path = [], message } of issues.slice(0, MOST_FIELDS)) {
      const name = path.map((part) => String(typeof part === "object" ? part.key : part)).join(".");
      fields[name || "body"] ??= message;
    }
    return Refusal.invalid(fields);
  }

  static signedOut(): Refusal {
    return new Refusal(401, "signed_out", "Sign in to continue.");
  }

  static forbidden(message = "Your account cannot do this."): Refusal {
    return new Refusal(403, "forbidden", message);
  }

  /** 404, also for what is somebody else's. `what` is a noun: "shipment". */
  static notFound(what: string): Refusal {
    return new Refusal(404, "not_found", `We could not find that ${what}.`);
  }

  /** 409: not allowed in this state, or by a rule. */
  static conflict(code: string, message: string, extra?: Extra): Refusal {
    return new Refusal(409, code, message, extra);
  }

  /** 409: a rule forbids what one field holds. */
  static ruledOut(code: string, field: string, message: string): Refusal {
    return Refusal.conflict(code, message, { fields: { [field]: message } });
  }

  static tooLarge(message: string): Refusal {
    return new Refusal(413, "too_large", message);
  }

  static wrongFileType(message: string): Refusal {
    return new Refusal(415, "wrong_file_type", message);
  }

  /** 429. With a wait, the message says how long and the answer has a Retry-After header. */
  static tooOften(message: string, waitMs?: number): Refusal {
    if (waitMs === undefined) return new Refusal(429, "too_often", message);
    const minutes = Math.ceil(waitMs / 60_000);
    const wait = minutes > 1 ? `${minutes} minutes` : "a minute";
    return new Refusal(429, "too_often", `${message} Try again in ${wait}.`, {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    });
  }

  static unavailable(): Refusal {
    return new Refusal(503, "unavailable", "The service is briefly unavailable. Try again in a moment.", {
      retryAfterSeconds: 2,
    });
  }
}

/** Checks a value against a contract inside a service, refusing as a route's own schema would. */
export function parseOrRefuse<Output>(schema: ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw Refusal.fromIssues(result.error.issues);
  return result.data;
}
