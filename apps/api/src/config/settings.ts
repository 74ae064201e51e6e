import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "../common/operator-error";
import { isAddressRange } from "./addresses";

/** The process's settings. A class, so that Nest can inject it. */
export abstract class Settings {
  abstract readonly port: number;
  abstract readonly host: string;
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string;
  abstract readonly publicUrl?: string;
  /** How many proxies stand in front, or their addresses. */
  abstract readonly trustProxy?: number | string[];
  abstract readonly tls?: { certFile: string; keyFile: string };
  abstract readonly signupsPerHour: number;
  abstract readonly callsPerMinute: number;
  abstract readonly logLevel: string;
}

const DEFAULTS = { port: 3000, host: "127.0.0.1", dataDir: "data", signupsPerHour: 20, callsPerMinute: 600 };

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST         where to listen (${DEFAULTS.port}, ${DEFAULTS.host})
  DATA_DIR           the embedded database's folder (./${DEFAULTS.dataDir})
  DATABASE_URL       a PostgreSQL server to use in place of the embedded database
  PUBLIC_URL         the https address that people use
  TRUST_PROXY        the address of the https proxy in front, or how many there are
  TLS_CERT_FILE, TLS_KEY_FILE
                     a certificate and its key, to serve https with no proxy
  SIGNUPS_PER_HOUR   for each network address (${DEFAULTS.signupsPerHour})
  CALLS_PER_MINUTE   for each user, or each address before sign-in (${DEFAULTS.callsPerMinute})
  LOG_LEVEL          debug, info, warn, error or silent (info)`;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error, abort: true }).min(min, error).max(max, error);
}

const PROXY_RANGE_NAMES = new Set(["loopback", "linklocal", "uniquelocal"]);

const proxySchema = z.string().transform((text, context) => {
  if (/^(0|false)$/i.test(text)) return undefined;
  if (/^true$/i.test(text)) return 1;
  if (/^\d$/.test(text)) return Number(text);
  const ranges = text.split(/[\s,]+/);
  if (ranges.every((range) => PROXY_RANGE_NAMES.has(range) || isAddressRange(range))) return ranges;
  context.addIssue("must be the number of proxies in front, or their addresses, such as 1 or 10.0.0.0/8");
  return z.NEVER;
});

const ORIGIN_ERROR = "must be an address with no path, such as https://ship.example.com";

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(DEFAULTS.port),
  HOST: z
    .union([z.ipv6(), z.hostname()], "must be an address or a host name, such as 127.0.0.1")
    .default(DEFAULTS.host),
  DATA_DIR: z.string().default(DEFAULTS.dataDir),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: ORIGIN_ERROR, abort: true })
    .refine((url) => new URL(url).pathname === "/", ORIGIN_ERROR)
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: proxySchema.optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  SIGNUPS_PER_HOUR: wholeNumber(1, 1_000_000_000).default(DEFAULTS.signupsPerHour),
  CALLS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(DEFAULTS.callsPerMinute),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"], "must be debug, info, warn, error or silent")
    .default("info"),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join("\n"),
    );
  }
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = data;
  if (!certFile !== !keyFile) throw new OperatorError("TLS_CERT_FILE and TLS_KEY_FILE must be set together.");
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    tls: certFile && keyFile ? { certFile, keyFile } : undefined,
    signupsPerHour: data.SIGNUPS_PER_HOUR,
    callsPerMinute: data.CALLS_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
  };
}
