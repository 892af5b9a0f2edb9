import { getDocumentAsync } from 'expo-document-picker';

export async function saveTextFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export async function pickFileAsBase64(type) {
  const { assets } = await getDocumentAsync({ type, base64: true });
  // In a browser, `base64` is a data URL.
  return assets ? assets[0].base64.split(',')[1] : null;
}
