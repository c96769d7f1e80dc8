import { useTranslation } from 'react-i18next';
import type { KeyImport } from '@/hooks/cabinet/useKeyImport';
import { useAction } from '@/hooks/useAction';
import type { PendingImport } from '@/services/signature/keyImport';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';

interface Props {
  pendingImport: PendingImport;
  keyImport: KeyImport;
}

export function MissingCertificateCard({ pendingImport, keyImport }: Props) {
  const { t } = useTranslation();
  const { missingCertificate } = pendingImport;
  const { run, errorMessage } = useAction((step: (pending: PendingImport) => unknown) => step(pendingImport), {
    errorDisplay: 'inline',
  });

  // Hidden rather than unmounted during a lookup, so that the lookup's error is still there to show.
  if (keyImport.progress) return null;
  return (
    <MessageCard
      icon="award"
      tone="warning"
      title={t(`cabinet.import.missing.${missingCertificate}.title`)}
      message={t(`cabinet.import.missing.${missingCertificate}.message`)}
    >
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('cabinet.import.addCertificate')} onPress={() => run(keyImport.addCertificate)} />
      <Button variant="secondary" label={t('cabinet.import.retryLookup')} onPress={() => run(keyImport.retryLookup)} />
      {missingCertificate === 'agreement' && (
        <Button
          variant="text"
          label={t('cabinet.import.saveSigningOnly')}
          onPress={() => run(keyImport.saveSigningOnly)}
        />
      )}
    </MessageCard>
  );
}
