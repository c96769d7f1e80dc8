import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useOpenLink } from '@/hooks/useOpenLink';
import { createDraft, getReturnBlocker } from '@/services/filings/drafts';
import { getFiler } from '@/services/filings/filingDetails';
import type { TaxReturn } from '@/services/filings/returns';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MessageCard } from '../ui/MessageCard';
import { NumberedSteps } from '../ui/NumberedSteps';
import { RowGroup } from '../ui/RowGroup';
import { FiledElsewhereRow } from './FiledElsewhereRow';
import { FilingLayout } from './FilingLayout';
import { ReturnPayrolls } from './ReturnPayrolls';
import { ReturnStatusBadge } from './ReturnStatusBadge';

interface Props {
  taxReturn: TaxReturn;
}

const STEP_NAMES = ['preview', 'sign', 'receipts'] as const;

/** A return that has not been generated: what happens next, or what is in the way. */
export function FilingStart({ taxReturn }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const openLink = useOpenLink();
  const { profileId, obligationId, type, period } = taxReturn;
  const blocker = useDataQuery(getReturnBlocker, taxReturn);
  const needsCabinet = blocker === 'oldForm' || blocker === 'staffChange';

  const generateDraft = useAction(() => {
    createDraft(dependencies, taxReturn);
    if (!getFiler(dependencies, profileId, type)) navigation.navigate('FilingDetails', { kind: type });
  });

  return (
    <FilingLayout
      taxReturn={taxReturn}
      footer={!blocker && <Button label={t('reports.filing.generate')} onPress={generateDraft.run} />}
    >
      <ReturnStatusBadge taxReturn={taxReturn} />
      {blocker ? (
        <MessageCard
          icon={needsCabinet ? 'external-link' : 'users'}
          title={t(`reports.blockers.${blocker}.title`)}
          message={t(`reports.blockers.${blocker}.message`)}
        >
          {needsCabinet && <Button label={t('reports.filing.openCabinet')} onPress={() => openLink(TAX_CABINET_URL)} />}
          {blocker === 'noEmployees' && (
            <Button label={t('reports.employee.add')} onPress={() => navigation.navigate('Employee', {})} />
          )}
        </MessageCard>
      ) : (
        <Card>
          <NumberedSteps steps={[type, ...STEP_NAMES].map((name) => t(`reports.filing.steps.${name}`))} />
        </Card>
      )}
      {type === 'employerReturn' && <ReturnPayrolls period={period} />}
      <RowGroup>
        <FiledElsewhereRow obligationId={obligationId} />
      </RowGroup>
    </FilingLayout>
  );
}
