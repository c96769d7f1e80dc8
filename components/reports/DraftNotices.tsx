import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Filing } from '@/domain/filings/types';
import { useRejectionText } from '@/hooks/reports/useRejectionText';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { confirmExportAccepted } from '@/services/filings/exportFiling';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface Props {
  filing: Filing;
}

/** What has already happened to a draft: a rejected submission, or an export that awaits the cabinet's answer. */
export function DraftNotices({ filing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const rejectionText = useRejectionText(filing);
  const confirmExport = useAction(() => confirmExportAccepted(dependencies, filing), {
    successMessage: t('reports.outcome.filedElsewhere.title'),
  });

  return (
    <>
      {rejectionText && (
        <Notice
          tone="danger"
          title={t('reports.filing.lastRejection')}
          message={rejectionText}
          action={{
            label: t('reports.filing.editDetails'),
            onPress: () => navigation.navigate('FilingDetails', { kind: filing.type }),
          }}
        />
      )}
      {filing.files.length > 0 && (
        <Card>
          <AppText color="secondary">{t('reports.export.shared')}</AppText>
          <Button variant="tinted" icon="check" label={t('reports.export.confirm')} onPress={confirmExport.run} />
        </Card>
      )}
    </>
  );
}
