import { useTranslation } from 'react-i18next';
import { TAX_CABINET_URL } from '@/constants/links';
import { getYear } from '@/domain/dates';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import { getRuleYear } from '@/domain/tax/ruleYears';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useToday } from '@/hooks/useToday';
import { Notice } from '../ui/Notice';

/** Shown while the current year has no rules. */
export function MissingRulesNotice() {
  const { t } = useTranslation();
  const { taxRegimes } = useActiveProfile();
  const openLink = useOpenLink();
  const today = useToday();
  const year = getYear(today);

  if (getRuleYear(year)) return null;
  const sentences = [t('home.noRules.message', { year })];
  if (getTaxRegime(taxRegimes, today).group !== 3) sentences.push(t('home.noRules.advances'));
  return (
    <Notice
      tone="warning"
      title={t('home.noRules.title', { year })}
      message={sentences.join(' ')}
      action={{ label: t('onboarding.independence.cabinet'), onPress: () => openLink(TAX_CABINET_URL) }}
    />
  );
}
