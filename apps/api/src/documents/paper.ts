import type { Office } from "@ips/shared/contracts/office";

export interface Column {
  heading: string;
  /** In points. One column leaves it out, and takes the rest. */
  width?: number;
  figures?: boolean;
}

export interface Passage {
  heading: string;
  lines: string[];
}

export interface Table {
  columns: Column[];
  rows: string[][];
  /** A last row, in bold. */
  total?: string[];
}

/** What a document says. `draw-paper.ts` gives every one the same format. */
export interface Paper {
  office: Office;
  title: string;
  number: string;
  issued: string;
  /** Several passages in one part stand side by side. */
  parts: (Passage[] | Table)[];
}
