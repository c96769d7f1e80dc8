import { useTranslation } from 'react-i18next';
import { FilingDraft } from '@/components/reports/FilingDraft';
import { FilingOutcome } from '@/components/reports/FilingOutcome';
import { FilingStart } from '@/components/reports/FilingStart';
import { MarkedReturn } from '@/components/reports/MarkedReturn';
import { SignSheet } from '@/components/reports/SignSheet';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { useFilingSubmission } from '@/hooks/reports/useFilingSubmission';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { generateDraftFiles } from '@/services/filings/drafts';
import { getFiling, listReturns } from '@/services/filings/returns';
import type { ScreenProps } from '../navigation/screenRegistry';

export function FilingScreen({ route: { params } }: ScreenProps<{ obligationId: string }>) {
  const { t } = useTranslation();
  const key = { profileId: useActiveProfile().id, obligationId: params.obligationId };
  const taxReturn = useDataQuery(listReturns, key.profileId).find(
    ({ obligationId }) => obligationId === key.obligationId,
  );
  const filing = useDataQuery(getFiling, key);
  const draftFiles = useDataQuery(generateDraftFiles, key);
  const submission = useFilingSubmission(key);

  function renderStage() {
    if (!taxReturn) {
      return (
        <Screen title={t('common.tabs.Reports')}>
          <MessageCard
            icon="file-minus"
            title={t('reports.filing.notOwed')}
            message={t('reports.filing.notOwedNote')}
          />
        </Screen>
      );
    }
    const isMarked = taxReturn.obligation?.status === 'paid';
    if (isMarked && filing?.status !== 'accepted') return <MarkedReturn taxReturn={taxReturn} filing={filing} />;
    if (filing && filing.status !== 'draft') {
      return <FilingOutcome taxReturn={taxReturn} filing={filing} isSending={submission.isRunning} />;
    }
    if (!filing || !draftFiles) return <FilingStart taxReturn={taxReturn} />;
    return (
      <FilingDraft
        taxReturn={taxReturn}
        filing={filing}
        files={draftFiles}
        onSign={() => submission.openConfirmation(draftFiles)}
      />
    );
  }

  return (
    <>
      {renderStage()}
      {filing && submission.filesToConfirm && (
        <SignSheet filing={filing} files={submission.filesToConfirm} submission={submission} />
      )}
    </>
  );
}
