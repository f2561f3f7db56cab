/** A phone's camera decodes QR codes itself. */
export function prepareQrDecoder(): void {}
