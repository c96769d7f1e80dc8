import { useTranslation } from 'react-i18next';
import { KeyFileFields } from '@/components/cabinet/KeyFileFields';
import { KeyImportProgress } from '@/components/cabinet/KeyImportProgress';
import { MissingCertificateCard } from '@/components/cabinet/MissingCertificateCard';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { useKeyFileForm } from '@/hooks/cabinet/useKeyFileForm';
import { useKeyImport } from '@/hooks/cabinet/useKeyImport';

export function ImportKeyScreen() {
  const { t } = useTranslation();
  const keyImport = useKeyImport();
  const form = useKeyFileForm(keyImport.openKeyFile);
  const { progress, pendingImport, isSaved } = keyImport;
  const isEditing = !progress && !pendingImport && !isSaved;

  return (
    <Screen
      title={t('cabinet.import.title')}
      footer={isEditing && <Button label={t('cabinet.import.submit')} onPress={form.submitForm} />}
    >
      <ReadOnlyNotice />
      {isEditing && <KeyFileFields form={form} />}
      {progress && <KeyImportProgress progress={progress} onCancel={keyImport.cancelStep} />}
      {pendingImport && <MissingCertificateCard pendingImport={pendingImport} keyImport={keyImport} />}
      <DiscardGuard hasChanges={form.hasPassword} isSaved={isSaved} />
    </Screen>
  );
}
