import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { color } from "@ips/shared/tokens";
import { create } from "fontkit";
import PDFDocument from "pdfkit";
import type { Paper, Passage, Table } from "./paper";

type Pdf = PDFKit.PDFDocument;

interface Cell {
  text: string;
  width: number;
  align?: "right";
}

const MARGIN = 48;
const WIDTH = 595.28 - 2 * MARGIN;
const GAP = 12;
const PADDING = 5;

/** Parsed once, since that costs more than drawing a page. pdfkit takes a parsed font, though its types do not say so. */
function inter(face: string): PDFKit.Mixins.PDFFontSource {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
  return create(readFileSync(path)) as unknown as PDFKit.Mixins.PDFFontSource;
}
const FONTS = { regular: inter("400Regular"), bold: inter("700Bold") };

const STYLES = {
  title: ["bold", 18, color.greenText],
  label: ["bold", 9, color.textSecondary],
  strong: ["bold", 10, color.text],
  body: ["regular", 10, color.text],
} as const;
type Style = keyof typeof STYLES;

function styled(pdf: Pdf, style: Style): Pdf {
  const [font, size, ink] = STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(ink);
}

function heightOf(pdf: Pdf, style: Style, cells: Cell[]): number {
  return Math.max(...cells.map(({ text, width }) => styled(pdf, style).heightOfString(text, { width })));
}

/** Starts a page if this much does not fit on the current one, and says whether it did. */
function turnedPage(pdf: Pdf, needed: number): boolean {
  const full = pdf.y + needed > pdf.page.maxY();
  if (full) pdf.addPage();
  return full;
}

function drawCells(pdf: Pdf, style: Style, cells: Cell[]): void {
  const top = pdf.y;
  let [left, bottom] = [MARGIN, top];
  for (const { text, width, align } of cells) {
    styled(pdf, style).text(text, left, top, { width, align });
    [left, bottom] = [left + width + GAP, Math.max(bottom, pdf.y)];
  }
  pdf.y = bottom;
}

function drawPassages(pdf: Pdf, passages: Passage[]): void {
  const width = (WIDTH + GAP) / passages.length - GAP;
  const bodies = passages.map(({ lines }) => ({ text: tidy(lines.join("\n")), width }));
  turnedPage(pdf, heightOf(pdf, "body", bodies) + 5 * GAP);
  drawCells(
    pdf,
    "label",
    passages.map(({ heading }) => ({ text: heading, width })),
  );
  pdf.y += 2;
  drawCells(pdf, "body", bodies);
}

function drawTable(pdf: Pdf, { columns, rows, total }: Table): void {
  const rest = columns.reduce((left, { width }) => (width ? left - width - GAP : left), WIDTH);
  const cellsOf = (texts: string[]): Cell[] =>
    columns.map(({ width = rest, figures }, place) => ({
      text: tidy(texts[place] ?? "").replaceAll("\n", " "),
      width,
      align: figures ? "right" : undefined,
    }));
  const drawRow = (style: Style, cells: Cell[]): void => {
    drawCells(pdf, style, cells);
    const rule = pdf.y + PADDING;
    pdf
      .moveTo(MARGIN, rule)
      .lineTo(MARGIN + WIDTH, rule)
      .lineWidth(0.5)
      .stroke(color.line);
    pdf.y = rule + PADDING;
  };
  const headings = cellsOf(columns.map(({ heading }) => heading));
  drawRow("label", headings);
  for (const row of total ? [...rows, total] : rows) {
    const [style, cells] = [row === total ? "strong" : "body", cellsOf(row)] as const;
    if (turnedPage(pdf, heightOf(pdf, style, cells) + PADDING)) drawRow("label", headings);
    drawRow(style, cells);
  }
}

/** Typed text without blank lines, tabs, carriage returns or emoji, which would waste the page or print as boxes. */
function tidy(text: string): string {
  return text
    .replace(/\p{Emoji_Presentation}|\u200d|\ufe0f/gu, "")
    .replace(/\s*[\r\n]\s*/g, "\n")
    .replace(/[^\S\n]+/g, " ");
}

function drawLetterhead(pdf: Pdf, { office, title, number, issued }: Paper): void {
  const halves = (left: string, right: string): Cell[] => [
    { text: tidy(left), width: WIDTH * 0.62 - GAP },
    { text: right, width: WIDTH * 0.38, align: "right" },
  ];
  drawCells(pdf, "title", halves(office.name, title));
  pdf.y += PADDING;
  drawCells(
    pdf,
    "body",
    halves([office.address, office.phone].filter(Boolean).join("\n"), `${number}\n${issued}`),
  );
  pdf.rect(MARGIN, pdf.y + GAP, WIDTH, 2).fill(color.greenGraphic);
  pdf.y += GAP;
}

function numberPages(pdf: Pdf, { title, number }: Paper): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const footer = `${title} ${number} · page ${page + 1} of ${count}`;
    styled(pdf, "label").text(footer, MARGIN, pdf.page.maxY() + GAP, { lineBreak: false });
  }
}

export function drawPaper(paper: Paper): Promise<Buffer> {
  const info = { Title: `${paper.title} ${paper.number}` };
  const pdf = new PDFDocument({ size: "A4", margin: MARGIN, bufferPages: true, lang: "en-GB", info });
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
  drawLetterhead(pdf, paper);
  for (const part of paper.parts) {
    pdf.y += 1.5 * GAP;
    if (Array.isArray(part)) drawPassages(pdf, part);
    else drawTable(pdf, part);
  }
  numberPages(pdf, paper);
  pdf.end();
  return buffer(pdf);
}
