import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui/SegmentedControl';

interface Props {
  years: number[];
  value: number;
  onChange: (year: number) => void;
}

export function YearSelector({ years, value, onChange }: Props) {
  const { t } = useTranslation();
  const options = years.map((year) => ({ value: year, label: String(year) }));

  if (years.length < 2) return null;
  return <SegmentedControl label={t('reports.list.year')} options={options} value={value} onChange={onChange} />;
}
