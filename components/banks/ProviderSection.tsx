import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BankProvider } from '@/domain/banks/types';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { BankMonogram } from './BankMonogram';

interface Props {
  providers: BankProvider[];
}

export function ProviderSection({ providers }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('banks.connect.section')} variant="label">
      <RowGroup>
        {providers.map((provider) => (
          <ListRow
            key={provider}
            title={t(`banks.providers.${provider}.name`)}
            subtitle={t(`banks.providers.${provider}.summary`)}
            leading={<BankMonogram provider={provider} />}
            onPress={() => navigation.navigate('ConnectBank', { provider })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
