import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export function TestModeNotice() {
  const { t } = useTranslation();

  return (
    <Notice tone="warning" icon="tool" title={t('register.testMode.title')} message={t('register.testMode.notice')} />
  );
}
