import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useDependencies } from '../useDependencies';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  return useAction((text: string) => clipboard.copyText(text), { successMessage: t('payments.pay.copied') }).run;
}
