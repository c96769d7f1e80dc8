import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { isUndelivered } from '@/domain/filings/filingStatus';
import type { Filing } from '@/domain/filings/types';
import { useAcceptanceFeedback } from '@/hooks/reports/useAcceptanceFeedback';
import { useRejectionText } from '@/hooks/reports/useRejectionText';
import { useAction } from '@/hooks/useAction';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { reopenDraft } from '@/services/filings/drafts';
import { checkFiling } from '@/services/filings/pendingFilings';
import type { TaxReturn } from '@/services/filings/returns';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { FiledElsewhereRow } from './FiledElsewhereRow';
import { FilingLayout } from './FilingLayout';
import { FilingReceiptRow } from './FilingReceiptRow';
import { IncomeChangeNotice } from './IncomeChangeNotice';
import { ReturnPreview } from './ReturnPreview';

interface Props {
  taxReturn: TaxReturn;
  filing: Filing;
  isSending: boolean;
}

const APPEARANCES = {
  sending: { icon: 'upload-cloud', tone: 'accent' },
  unknown: { icon: 'search', tone: 'warning' },
  undelivered: { icon: 'cloud-off', tone: 'warning' },
  sent: { icon: 'send', tone: 'accent' },
  accepted: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'danger' },
} as const;

function getStage(filing: Filing, isSending: boolean): keyof typeof APPEARANCES {
  if (filing.status !== 'signed' && filing.status !== 'draft') return filing.status;
  if (isSending) return 'sending';
  return isUndelivered(filing) ? 'undelivered' : 'unknown';
}

/** A return that has been signed: where it stands, its receipts, and what was sent. */
export function FilingOutcome({ taxReturn, filing, isSending }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { formatDateTime } = useDateFormats();
  const rejectionText = useRejectionText(filing);
  const checkStatus = useAction(() => checkFiling(dependencies, filing));
  const returnToDraft = useAction(() => reopenDraft(dependencies, filing));
  const stage = getStage(filing, isSending);
  const { registrationNumber, submittedAt, receipts } = filing;
  useAcceptanceFeedback(stage === 'accepted');

  function getMainAction(): ComponentProps<typeof Button> {
    if (stage === 'rejected') return { label: t('reports.outcome.fix'), onPress: returnToDraft.run };
    if (stage === 'undelivered') return { label: t('reports.outcome.resend'), onPress: returnToDraft.run };
    return {
      variant: 'secondary',
      icon: 'refresh-cw',
      label: t(isSending ? 'reports.outcome.wait' : 'reports.outcome.check'),
      isLoading: isSending || checkStatus.isRunning,
      onPress: checkStatus.run,
    };
  }

  return (
    <FilingLayout taxReturn={taxReturn} footer={stage !== 'accepted' && <Button {...getMainAction()} />}>
      <MessageCard
        {...APPEARANCES[stage]}
        title={t(`reports.outcome.${stage}.title`)}
        message={t(`reports.outcome.${stage}.message`)}
      >
        {rejectionText && <Notice tone="danger" message={rejectionText} />}
      </MessageCard>
      <IncomeChangeNotice taxReturn={taxReturn} />
      {stage !== 'sending' && (
        <RowGroup>
          {registrationNumber && <ListRow title={t('reports.outcome.registrationNumber')} value={registrationNumber} />}
          {submittedAt && (
            <ListRow
              title={t(filing.status === 'signed' ? 'reports.outcome.attemptedAt' : 'reports.outcome.submittedAt')}
              value={formatDateTime(submittedAt)}
            />
          )}
          {receipts.map((receipt, index) => (
            <FilingReceiptRow key={index} receipt={receipt} />
          ))}
          {stage !== 'accepted' && !isSending && <FiledElsewhereRow obligationId={filing.obligationId} />}
        </RowGroup>
      )}
      <ReturnPreview filing={filing} files={filing.files} />
    </FilingLayout>
  );
}
