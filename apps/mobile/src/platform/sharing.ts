import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

export function copyText(text: string): void {
  Clipboard.setString(text);
}

export async function openShareSheet(content: { message: string; url: string }): Promise<void> {
  await Share.open({ ...content, failOnCancel: false });
}
