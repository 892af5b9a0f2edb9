// iOS and Android decode QR codes inside the camera module, so there is nothing to load.
export async function prepareQrDecoder() {}
