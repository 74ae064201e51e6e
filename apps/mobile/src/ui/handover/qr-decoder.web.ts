// zxing-wasm is pinned to the version that barcode-detector was built with.
const decoderUrl: string = require("zxing-wasm/reader/zxing_reader.wasm");

/** Left alone, expo-camera would fetch its decoder from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  // Imported as expo-camera imports it, so that it stays out of the script that every screen loads.
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
