import type { Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { Injectable } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import { Settings } from "./settings";

@Injectable()
export class PublicAddress {
  constructor(
    private readonly settings: Settings,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  /** Where people reach this server, with no slash at the end. Never taken from a request's Host header. */
  get url(): string {
    return this.settings.publicUrl ?? this.listeningUrl;
  }

  get listeningUrl(): string {
    const { host, tls } = this.settings;
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    const { port } = server.address() as AddressInfo;
    return `${tls ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  }
}
