import { prepareZXingModule } from "barcode-detector/ponyfill";

// zxing-wasm is pinned to the version that barcode-detector was built with.
const decoderUrl: string = require("zxing-wasm/reader/zxing_reader.wasm");

/** Left alone, expo-camera would fetch its decoder from a CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
