import { Share } from 'react-native';

/** `wasCopied` tells whether the text went to the clipboard instead, which only a browser does. */
export async function shareText(message) {
  await Share.share({ message });
  return { wasCopied: false };
}

// On iOS and Android, expo-sharing accepts only files.
export const shareLink = shareText;
