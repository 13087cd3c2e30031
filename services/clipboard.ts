import { setStringAsync } from 'expo-clipboard';

import { showSuccess } from '@/services/feedback';

export async function copyText(text: string, successMessage: string): Promise<void> {
  await setStringAsync(text);
  showSuccess(successMessage);
}
