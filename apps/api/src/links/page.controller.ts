import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import { Catch, Controller, Get, Param, Req, Res, UseFilters } from "@nestjs/common";
import { ApiProduces } from "@nestjs/swagger";
import type { Request, Response } from "express";
import { Clock } from "../adapters/clock/clock";
import { Public } from "../auth/access";
import { Refusal } from "../common/refusal";
import { RefusalFilter } from "../http/refusal-filter";
import { frame } from "../live/event-stream";
import { StreamHub } from "../live/stream-hub";
import { LinksService } from "./links.service";
import { renderGone, renderTracking, renderUnavailable } from "./page/render";
import { SCRIPT } from "./page/script";
import { STYLE } from "./page/style";

const hashOf = (source: string): string => `'sha256-${createHash("sha256").update(source).digest("base64")}'`;

const PAGE_HEADERS = {
  "Content-Security-Policy": `default-src 'none';script-src ${hashOf(SCRIPT)};style-src ${hashOf(STYLE)};connect-src 'self';img-src data:;base-uri 'none';frame-ancestors 'none'`,
  "X-Robots-Tag": "noindex, nofollow",
  Vary: "Accept-Encoding",
};

/** A person reads this address, so an outage or a limit is told as a page. */
@Catch()
class PageFilter extends RefusalFilter {
  protected override send(response: Response, refusal: Refusal): void {
    response.set(PAGE_HEADERS).type("html").send(renderUnavailable(refusal.message));
  }
}

/** The recipient's page, which needs no account. */
@Controller("t/:token")
@Public()
export class RecipientPageController {
  constructor(
    private readonly links: LinksService,
    private readonly hub: StreamHub,
    private readonly clock: Clock,
  ) {}

  @Get()
  @UseFilters(new PageFilter())
  @ApiProduces("text/html")
  async page(
    @Param("token") token: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const link = await this.links.follow(token);
    const html = link ? renderTracking(link.share, this.clock.now()) : renderGone();
    response
      .status(link ? 200 : 404)
      .set(PAGE_HEADERS)
      .type("html");
    if (request.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(gzipSync(html));
    else response.send(html);
  }

  /** `ready` carries the version, read once the stream is open, so that no change falls between the two. */
  @Get("stream")
  @ApiProduces("text/event-stream")
  async stream(@Param("token") token: string, @Res() response: Response): Promise<void> {
    const link = await this.links.follow(token);
    if (!link) throw Refusal.notFound("link");
    const stream = await this.hub.openForPage(response, link.id, link.shipmentId);
    const current = await this.links.follow(token).catch(() => undefined);
    if (current) stream?.send(frame("ready", String(current.share.version)));
    else stream?.end();
  }
}
