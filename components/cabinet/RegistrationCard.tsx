import { useTranslation } from 'react-i18next';
import type { PayerCard } from '@/domain/cabinet/types';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { DetailField } from './DetailField';

interface Props {
  payerCard: PayerCard;
}

export function RegistrationCard({ payerCard: { group, taxOfficeCode, taxOfficeName, address, activities } }: Props) {
  const { t } = useTranslation();
  const fields = [
    { label: t('cabinet.registration.group'), value: group && t('cabinet.registration.groupValue', { group }) },
    { label: t('cabinet.registration.taxOffice'), value: [taxOfficeCode, taxOfficeName].filter(Boolean).join(' · ') },
    { label: t('cabinet.registration.address'), value: address },
    {
      label: t('cabinet.registration.activities'),
      value: activities.map(({ code, name }) => `${code} · ${name}`).join('\n'),
    },
  ];

  if (!fields.some(({ value }) => value)) return null;
  return (
    <Section title={t('cabinet.registration.title')} description={t('cabinet.registration.note')}>
      <Card>
        {fields.map((field) => (
          <DetailField key={field.label} {...field} />
        ))}
      </Card>
    </Section>
  );
}
