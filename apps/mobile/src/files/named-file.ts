export const PDF_TYPE = "application/pdf";

export interface FileContent {
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface NamedFile extends FileContent {
  /** Without an extension. */
  title: string;
}

export const fileName = ({ title, type }: NamedFile): string => `${title}.${type.split("/")[1]}`;
