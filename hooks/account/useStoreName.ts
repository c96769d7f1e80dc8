import { useTranslation } from 'react-i18next';
import { useDependencies } from '../useDependencies';

export function useStoreName(): string {
  const { t } = useTranslation();
  return t(`account.stores.${useDependencies().storeBilling.store}`);
}
