import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Filing } from '@/domain/filings/types';
import { isMarkedNotRequired } from '@/domain/payments/checklist';
import type { TaxReturn } from '@/services/filings/returns';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { FilingLayout } from './FilingLayout';
import { IncomeChangeNotice } from './IncomeChangeNotice';
import { ReturnPreview } from './ReturnPreview';

interface Props {
  taxReturn: TaxReturn;
  filing?: Filing;
}

const APPEARANCES = {
  filedElsewhere: { icon: 'check', tone: 'success' },
  notRequired: { icon: 'file-minus', tone: 'neutral' },
} as const;

/** A return that the user marked as filed or not required. Its fields are known only from confirmed exported files. */
export function MarkedReturn({ taxReturn, filing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { obligation } = taxReturn;
  const outcome = obligation && isMarkedNotRequired(obligation) ? 'notRequired' : 'filedElsewhere';

  return (
    <FilingLayout taxReturn={taxReturn}>
      <MessageCard
        {...APPEARANCES[outcome]}
        title={t(`reports.outcome.${outcome}.title`)}
        message={t(`reports.outcome.${outcome}.message`)}
      >
        <Button
          variant="secondary"
          label={t('reports.outcome.filedElsewhere.change')}
          onPress={() => navigation.navigate('Settlement', { obligationId: taxReturn.obligationId })}
        />
      </MessageCard>
      <IncomeChangeNotice taxReturn={taxReturn} />
      {filing?.totals && <ReturnPreview filing={filing} files={filing.files} />}
    </FilingLayout>
  );
}
