import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';

export async function shareLink(url: string, _message: string): Promise<void> {
  if (await setStringAsync(url)) toast.done(i18n.t('common.linkCopied'));
  else window.prompt(i18n.t('common.copyByHand'), url);
}
