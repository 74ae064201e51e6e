import { color } from "@ips/shared/tokens";
import sharp from "sharp";

/** Parcels on a boat, on a grid of 100. */
const boat = `
  <g fill="${color.page}">
    <rect x="31" y="37" width="17" height="15" rx="2.5"/>
    <rect x="52" y="37" width="17" height="15" rx="2.5"/>
    <rect x="41.5" y="18" width="17" height="15" rx="2.5"/>
    <path d="M19 56h62q3 0 1.5 2.5L75 70q-6-4-12.5 0T50 70t-12.5 0T25 70l-7.5-11.5Q16 56 19 56z"/>
  </g>
  <path d="M19 79q6 3 12.4 0t12.4 0 12.4 0 12.4 0 12.4 0" fill="none" stroke="${color.page}"
    stroke-width="4" stroke-linecap="round"/>`;

const ground = (corner: number): string =>
  `<rect width="100" height="100" rx="${corner}" fill="${color.greenButton}"/>`;
const scaled = (scale: number): string =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${boat}</g>`;

const pictures = [
  { name: "icon", size: 1024, drawing: ground(0) + scaled(0.9) },
  { name: "badge", size: 144, drawing: ground(26) + scaled(0.95) },
  // Android crops launcher and splash icons to the middle two thirds.
  { name: "mark", size: 1024, drawing: scaled(0.62) },
];

for (const { name, size, drawing } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
