/** A phone's camera decodes QR codes itself. */
export async function prepareQrDecoder(): Promise<void> {}
