import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Filing } from '@/domain/filings/types';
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

/** A return that the user marked as filed. Its fields are known only if they confirmed the exported files. */
export function FiledElsewhere({ taxReturn, filing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FilingLayout taxReturn={taxReturn}>
      <MessageCard
        icon="check"
        tone="success"
        title={t('reports.outcome.filedElsewhere.title')}
        message={t('reports.outcome.filedElsewhere.message')}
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
