import { readFileSync, statSync } from "node:fs";

const budgetBytes = 5_200_000;

const { fileMetadata } = JSON.parse(readFileSync("dist-phones/metadata.json", "utf8"));
const bytesOf = (platform: string): number => statSync(`dist-phones/${fileMetadata[platform].bundle}`).size;
const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

console.log(`Hermes code: Android ${megabytes(bytesOf("android"))}, iOS ${megabytes(bytesOf("ios"))}`);
if (bytesOf("android") > budgetBytes)
  throw new Error(`Android is over its budget of ${megabytes(budgetBytes)}.`);
