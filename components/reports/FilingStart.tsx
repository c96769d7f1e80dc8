import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { createDraft, getReturnBlocker } from '@/services/filings/drafts';
import { getFiler } from '@/services/filings/filingDetails';
import { canMarkNotRequired } from '@/services/filings/notRequiredMarks';
import type { TaxReturn } from '@/services/filings/returns';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NumberedSteps } from '../ui/NumberedSteps';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { FiledElsewhereRow } from './FiledElsewhereRow';
import { FilingLayout } from './FilingLayout';
import { MissingIncomeCard } from './MissingIncomeCard';
import { NotRequiredRow } from './NotRequiredRow';
import { ReturnBlockerCard } from './ReturnBlockerCard';
import { ReturnPayrolls } from './ReturnPayrolls';
import { ReturnStatusBadge } from './ReturnStatusBadge';
import { UncorrectedDeclarationCard } from './UncorrectedDeclarationCard';

interface Props {
  taxReturn: TaxReturn;
}

const STEP_NAMES = ['preview', 'sign', 'receipts'] as const;

/** A return that has not been generated: what happens next, or what is in the way. */
export function FilingStart({ taxReturn }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const { profileId, obligationId, type, period } = taxReturn;
  const blocker = useDataQuery(getReturnBlocker, taxReturn);
  const showsNotRequiredRow = useDataQuery(canMarkNotRequired, taxReturn);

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
      {blocker === 'missingIncome' && <MissingIncomeCard taxReturn={taxReturn} />}
      {blocker === 'uncorrectedDeclaration' && <UncorrectedDeclarationCard taxReturn={taxReturn} />}
      {blocker && blocker !== 'missingIncome' && blocker !== 'uncorrectedDeclaration' && (
        <ReturnBlockerCard blocker={blocker} period={period} />
      )}
      {!blocker && (
        <Section title={t('reports.filing.stepsTitle')}>
          <Card>
            <NumberedSteps steps={[type, ...STEP_NAMES].map((name) => t(`reports.filing.steps.${name}`))} />
          </Card>
        </Section>
      )}
      {type === 'employerReturn' && <ReturnPayrolls period={period} />}
      <RowGroup>
        {showsNotRequiredRow && <NotRequiredRow taxReturn={taxReturn} />}
        <FiledElsewhereRow obligationId={obligationId} />
      </RowGroup>
    </FilingLayout>
  );
}
