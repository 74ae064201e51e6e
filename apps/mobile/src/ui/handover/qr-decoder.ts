/** A phone decodes QR codes itself. */
export function prepareQrDecoder(): void {}
