import { TZDate } from "@date-fns/tz";
import { ZIMBABWE_ZONE } from "@ips/shared/days";
import { describeGoods } from "@ips/shared/goods";
import { isActive, JOURNEY, stagesReached, type Status } from "@ips/shared/stages";
import { describeHeadline, statusName } from "@ips/shared/wording/summary";
import { describeTimeline, type Step } from "@ips/shared/wording/timeline";
import type { Reader } from "@ips/shared/wording/tracked";
import type { RecipientShare } from "../recipient-share";
import { Markup, markup } from "./markup";
import { SCRIPT } from "./script";
import { STYLE } from "./style";

const SPOKEN: Record<Step["state"], string> = {
  done: "Done: ",
  current: "Now: ",
  ahead: "To come: ",
  ended: "",
};

function wholePage(title: string, description: string, body: Markup): string {
  return markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex,nofollow">
    <title>${title}</title><meta property="og:title" content="${title}">
    <meta property="og:description" content="${description}"><link rel="icon" href="data:,">
    <style>${new Markup(STYLE)}</style></head><body>${body}</body></html>`.text;
}

function greeting({ goods, status, depotOnly }: RecipientShare): string {
  const several = goods.length > 1 || goods.some(({ quantity }) => quantity > 1);
  const [is, its] = several ? ["are", "their"] : ["is", "its"];
  const endings: Partial<Record<Status, string>> = {
    pending_confirmation: `${is} being booked for you`,
    booking_confirmed: `${is} booked for you`,
    ...(depotOnly && { out_for_delivery: `${is} ready to collect` }),
    delivered: `${several ? "have" : "has"} been delivered`,
    rejected: "will not be sent",
    cancelled: "will not be delivered",
  };
  return `${describeGoods(goods)} ${endings[status] ?? `${is} on ${its} way to you`}`;
}

function stepItem({ state, title, lines, news }: Step): Markup {
  return markup`<li class="${state}"><h2><span class="unseen">${SPOKEN[state]}</span>${title}</h2>
    ${lines.map((line) => markup`<p>${line}</p>`)}
    ${news.map((item) => markup`<div class="news ${item.tone}"><h3>${item.title} · ${item.when}</h3><p>${item.text}</p></div>`)}
    </li>`;
}

function codeAdvice({ status, recipients }: RecipientShare): Markup[] {
  const depot = recipients[0]?.depotName;
  const advice = depot ? `Take it to ${depot}, and give it only once` : "Give it only to the driver, once";
  const section = markup`<section><h2>${depot ? "When you collect" : "When it comes"}</h2>
    <p>Ask the sender for your six-digit delivery code. ${advice} you have your goods.</p></section>`;
  return isActive(status) ? [section] : [];
}

export function renderTracking(share: RecipientShare, now: Date): string {
  const reader: Reader = { now, local: (instant) => new TZDate(new Date(instant), ZIMBABWE_ZONE) };
  const { caption, title, late } = describeHeadline(share, reader, share.city);
  const unwelcome = late || share.status === "cancelled" || share.status === "rejected";
  const bar = JOURNEY.map(
    (_, place) => markup`<i class="${place < stagesReached(share.status) ? "on" : ""}"></i>`,
  );
  return wholePage(
    `${statusName(share.status, share.depotOnly)} · ${share.number}`,
    `${caption}: ${title}`,
    markup`<header><span id="number">${share.number}</span><span id="live"></span><span id="said" role="status" class="unseen"></span></header>
      <main data-version="${share.version}"><h1>${greeting(share)}</h1>
      <section class="top ${unwelcome ? "late" : ""}"><p>${caption}</p><p class="when">${title}</p><div class="bar">${bar}</div></section>
      <section><ol>${describeTimeline(share, reader).map(stepItem)}</ol></section>${codeAdvice(share)}</main>
      <script>${new Markup(SCRIPT)}</script>`,
  );
}

export function renderGone(): string {
  const [title, advice] = ["This link no longer works", "Ask the sender for a new one."];
  return wholePage(title, advice, markup`<main><h1>${title}</h1><p>${advice}</p></main>`);
}

export function renderUnavailable(cause: string): string {
  const title = "Tracking could not open";
  return wholePage(
    title,
    cause,
    markup`<main><h1>${title}</h1><p>${cause}</p><p><a href="">Try again</a></p></main>`,
  );
}
