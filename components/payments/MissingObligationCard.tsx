import { useTranslation } from 'react-i18next';
import { MessageCard } from '../ui/MessageCard';

/** Shown when an old reminder names an obligation that a change to the profile has removed. */
export function MissingObligationCard() {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon="search"
      tone="neutral"
      title={t('payments.missing.title')}
      message={t('payments.missing.message')}
    />
  );
}
