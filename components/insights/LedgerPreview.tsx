import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { getTotalsRange, LEDGER_PART_FIELDS, type Ledger } from '@/domain/insights/ledger';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMoney } from '@/utils/format';
import { formatSectionTitle } from '@/utils/ledgerText';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';
import { HeroFigure } from './HeroFigure';
import { LedgerMonth } from './LedgerMonth';

interface Props {
  ledger: Ledger;
}

export function LedgerPreview({ ledger: { range, totals, sections } }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, taxId } = useActiveProfile();
  const latestMonth = sections.findLast(({ days }) => days.length > 0);

  return (
    <Stack gap="xl">
      <Stack>
        <HeroCard testID="ledger-total">
          <HeroFigure label={t('insights.ledger.income')} amountMinor={totals.totalMinor} />
          <AppText variant="note" color="onHeroMuted" style={heroStyles.smallText}>
            {`${name}\n${t('settings.taxId', { taxId })}`}
          </AppText>
        </HeroCard>
        <Card>
          {LEDGER_PART_FIELDS.map((field) => (
            <ValueRow key={field} label={t(`insights.ledger.${field}`)} value={formatMoney(totals[field])} />
          ))}
        </Card>
        <CompletenessNotices range={getTotalsRange(range)} />
      </Stack>
      <Section title={t('insights.ledger.preview')}>
        {sections.map((section) => {
          const key = section.kind + section.range.endDate;
          if (section.kind === 'month')
            return <LedgerMonth key={key} section={section} isInitiallyExpanded={section === latestMonth} />;
          return (
            <View key={key} style={styles.total}>
              <ValueRow label={formatSectionTitle(language, section)} value={formatMoney(section.totalMinor)} />
            </View>
          );
        })}
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
