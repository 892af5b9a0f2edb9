import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveTextFile({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Returns the chosen file's bytes as base64, or null if the user cancels. */
export async function pickFileAsBase64(type) {
  const { assets } = await getDocumentAsync({ type });
  return assets ? new File(assets[0].uri).base64() : null;
}
