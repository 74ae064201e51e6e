/** A call that did not succeed. Its message is fit to show. */
export class RequestFailure extends Error {
  constructor(
    /** The HTTP status, or 0 when no answer came. */
    readonly status: number,
    readonly code: string,
    message: string,
    /** The whole error reply, for extras such as `attemptsLeft`. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(message);
  }

  get fields(): unknown {
    return this.body.fields;
  }

  /** The server gave no verdict, so the same call may yet succeed. */
  get transient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export const unreachable = (): RequestFailure =>
  new RequestFailure(0, "unreachable", "Could not reach the server. Check your connection and try again.");

export const timedOut = (): RequestFailure =>
  new RequestFailure(0, "timed_out", "The server took too long to answer. Try again.");

export const signedOut = (): RequestFailure => new RequestFailure(401, "signed_out", "Sign in to continue.");

export async function failureFrom(response: Response): Promise<RequestFailure> {
  const body = await response.json().catch(() => null);
  if (typeof body?.code === "string" && typeof body.message === "string") {
    return new RequestFailure(response.status, body.code, body.message, body);
  }
  // A proxy or a Wi-Fi sign-in page answered in the API's place.
  return new RequestFailure(
    response.status,
    "not_the_api",
    "The server is not available just now. Try again.",
  );
}
