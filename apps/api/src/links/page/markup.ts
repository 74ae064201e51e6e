import escapeHtml from "escape-html";

/** HTML that is safe as it stands. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = string | number | Markup | readonly Markup[];

function written(part: Part): string {
  if (part instanceof Markup) return part.text;
  return typeof part === "object" ? part.map(written).join("") : escapeHtml(String(part));
}

/** A template in which every string is escaped. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(
    String.raw({ raw: strings.map((text) => text.replace(/\n */g, "")) }, ...parts.map(written)),
  );
}
