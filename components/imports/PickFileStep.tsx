import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { FILE_LIMITS } from '@/domain/statements/fileLimits';
import { useStatementPicker } from '@/hooks/imports/useStatementPicker';
import type { StatementFile } from '@/services/imports/previewImport';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { MessageCard } from '../ui/MessageCard';
import { NumberedSteps } from '../ui/NumberedSteps';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ProgressStep } from './ProgressStep';

interface Props {
  onOpened: (file: StatementFile) => void;
}

export function PickFileStep({ onOpened }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickFile, cancelOpening, progress, isRunning, errorMessage } = useStatementPicker(onOpened);

  if (progress) return <ProgressStep {...progress} title={t('imports.progress.opening')} onCancel={cancelOpening} />;

  return (
    <Screen
      title={t('imports.title')}
      actions={
        <IconButton
          icon="clock"
          label={t('imports.history.title')}
          onPress={() => navigation.navigate('ImportHistory', undefined, { pop: true })}
        />
      }
      footer={
        <Button
          label={t(errorMessage ? 'imports.intro.pickOtherFile' : 'imports.intro.pickFile')}
          icon="upload"
          isLoading={isRunning}
          onPress={pickFile}
        />
      }
    >
      <ReadOnlyNotice />
      {errorMessage ? (
        <MessageCard
          icon="alert-triangle"
          tone="danger"
          title={t('imports.intro.refusedTitle')}
          message={errorMessage}
        />
      ) : (
        <MessageCard icon="file-text" title={t('imports.intro.title')} message={t('imports.intro.message')} />
      )}
      <Section title={t('imports.intro.stepsTitle')}>
        <Card>
          <NumberedSteps
            steps={[t('imports.intro.openBank'), t('imports.intro.choosePeriod'), t('imports.intro.saveFile')]}
          />
        </Card>
        <AppText variant="note" color="muted">
          {t('imports.intro.limits', {
            thousands: FILE_LIMITS.rowCount / 1000,
            megabytes: FILE_LIMITS.workbookMegabytes,
          })}
        </AppText>
      </Section>
    </Screen>
  );
}
