import { OperatorError } from "../common/operator-error";
import { isLoopback } from "./addresses";
import type { Settings } from "./settings";

const WAYS_TO_ENCRYPT = `Do one of these, and set PUBLIC_URL to the https address:
  - set TLS_CERT_FILE and TLS_KEY_FILE to a certificate and its key
  - put a proxy that serves https in front, and set TRUST_PROXY to its address`;

/** Refuses settings under which passwords and codes would cross a network in the clear. */
export function requireEncryption({ host, publicUrl, trustProxy, tls }: Settings): void {
  const publicAddress = publicUrl ? new URL(publicUrl) : undefined;
  const announcesHttps = publicAddress?.protocol === "https:";
  if (trustProxy && !announcesHttps) {
    throw new OperatorError("TRUST_PROXY needs PUBLIC_URL to be the proxy's https address.");
  }
  if (!isLoopback(host) && !tls && !trustProxy) {
    throw new OperatorError(`HOST ${host} would serve plain HTTP beyond this machine. ${WAYS_TO_ENCRYPT}`);
  }
  if (!isLoopback(host) && !announcesHttps) {
    throw new OperatorError("PUBLIC_URL must be this server's https address, which tracking links point to.");
  }
  if (publicAddress && !announcesHttps && !isLoopback(publicAddress.hostname)) {
    throw new OperatorError(`PUBLIC_URL is plain HTTP beyond this machine. ${WAYS_TO_ENCRYPT}`);
  }
}
