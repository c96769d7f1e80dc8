import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listEmployees } from '@/services/payroll/employees';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { FilingDetailsRow } from './FilingDetailsRow';

export function ReportLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, hasEmployees } = useActiveProfile();
  const employees = useDataQuery(listEmployees, id);
  const isPaid = usePaidAccess();

  return (
    <Section title={t('reports.links.title')}>
      <RowGroup>
        {(hasEmployees || employees.length > 0) && (
          <ListRow
            leading={<IconTile icon="briefcase" />}
            title={t('reports.payroll.title')}
            subtitle={t('reports.links.payroll')}
            onPress={() => navigation.navigate('Payroll')}
          />
        )}
        <ListRow
          leading={<IconTile icon="book-open" />}
          title={t('reports.links.ledger')}
          subtitle={t('reports.links.ledgerNote')}
          onPress={() => navigation.navigate('Ledger')}
        >
          {!isPaid && <Badge tone="accent" icon="lock" label={t('reports.links.paid')} />}
        </ListRow>
        <FilingDetailsRow kind="declaration" />
        <ListRow
          leading={<IconTile icon="slash" tone="neutral" />}
          title={t('reports.links.corrective')}
          titleColor="muted"
          subtitle={t('reports.links.correctiveNote')}
        />
      </RowGroup>
    </Section>
  );
}
