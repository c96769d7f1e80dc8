import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../ui/SwitchRow';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function TestModeRow(props: Props) {
  const { t } = useTranslation();

  return <SwitchRow title={t('register.testMode.title')} subtitle={t('register.testMode.hint')} {...props} />;
}
