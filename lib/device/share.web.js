import { setStringAsync } from 'expo-clipboard';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

async function shareOrCopy(text, openShareSheet) {
  if (!(await isAvailableAsync())) {
    await setStringAsync(text);
    return { wasCopied: true };
  }
  try {
    await openShareSheet();
  } catch (error) {
    // The browser rejects when the user closes the share sheet.
    if (error.name !== 'AbortError') throw error;
  }
  return { wasCopied: false };
}

export function shareText(text) {
  return shareOrCopy(text, () => navigator.share({ text }));
}

export function shareLink(url) {
  return shareOrCopy(url, () => shareAsync(url));
}
