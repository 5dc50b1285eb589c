import { Share } from 'react-native';

/** Opens the share sheet. Resolving does not mean that the text went anywhere. */
export async function shareText(title: string, text: string): Promise<void> {
  // Android takes an email's subject from the content, and iOS from the options.
  await Share.share({ title, message: text }, { subject: title });
}
