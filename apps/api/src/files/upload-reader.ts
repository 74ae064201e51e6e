import { promisify } from "node:util";
import { DAY_MS } from "@ips/shared/days";
import { LIMITS } from "@ips/shared/limits";
import { type CallHandler, type ExecutionContext, Injectable, type NestInterceptor } from "@nestjs/common";
import type { Response } from "express";
import multer, { MulterError } from "multer";
import { finalize, from, type Observable, switchMap } from "rxjs";
import type { CallerRequest } from "../auth/access";
import { Throttle } from "../auth/throttle";
import { Refusal } from "../common/refusal";
import { cleanUpload } from "./clean-upload";

const TOO_LARGE = `A file may be at most ${LIMITS.uploadBytes / 2 ** 20} MB.`;
const NO_FILE = { file: 'Send one file, in a multipart field named "file".' };
/** The file, and the form around it. */
const MOST_BODY_BYTES = LIMITS.uploadBytes + 64 * 1024;
// So that one slow sender cannot take every place.
const AT_ONCE_FOR_A_USER = LIMITS.quotePhotos;

const readForm = promisify(
  multer({ limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 5, fieldSize: 1024 } }).single("file"),
);

/** The parser holds its refusal until the body ends, which one of undeclared length need never do. */
function refuseOverflow(request: CallerRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    let received = 0;
    request.on("data", ({ length }: Buffer) => {
      received += length;
      if (received > MOST_BODY_BYTES) reject(Refusal.tooLarge(TOO_LARGE));
    });
  });
}

/** Puts the cleaned file on the request, before any transaction opens. It bounds the memory that uploads hold. */
@Injectable()
export class UploadReader implements NestInterceptor {
  private readonly underWay = new Set<CallerRequest>();

  constructor(private readonly throttle: Throttle) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    if (Number(request.get("Content-Length")) > MOST_BODY_BYTES) throw Refusal.tooLarge(TOO_LARGE);
    const own = [...this.underWay].filter(({ actor }) => actor?.id === request.actor?.id);
    if (this.underWay.size >= LIMITS.uploadsAtOnce || own.length >= AT_ONCE_FOR_A_USER) {
      throw Refusal.tooOften("Too many files are being uploaded at once. Try again in a moment.");
    }
    this.underWay.add(request);
    return from(this.read(request, context.switchToHttp().getResponse<Response>())).pipe(
      switchMap(() => next.handle()),
      finalize(() => this.underWay.delete(request)),
    );
  }

  private async read(request: CallerRequest, response: Response): Promise<void> {
    const form = readForm(request, response).catch((error: unknown) => {
      throw error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
        ? Refusal.tooLarge(TOO_LARGE)
        : Refusal.invalid(NO_FILE);
    });
    await Promise.race([form, refuseOverflow(request)]);
    if (!request.file) throw Refusal.invalid(NO_FILE);
    await this.throttle.spend({
      key: `uploads ${request.actor?.id}`,
      limit: LIMITS.uploadsPerDay,
      windowMs: DAY_MS,
      message: `An account may upload ${LIMITS.uploadsPerDay} files a day.`,
    });
    const { bytes, contentType } = await cleanUpload(request.file.buffer);
    Object.assign(request.file, { buffer: bytes, mimetype: contentType });
  }
}
