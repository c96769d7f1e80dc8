import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { DeveloperNotices } from '@/components/settings/DeveloperNotices';
import { EraseDataButton } from '@/components/settings/EraseDataButton';
import { ProprietorCard } from '@/components/settings/ProprietorCard';
import { SettingsLink } from '@/components/settings/SettingsLink';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { getKyivDate } from '@/domain/dates';
import { LANGUAGES, type Language } from '@/domain/settings';
import { usePlanText } from '@/hooks/account/usePlanText';
import { useKeyStatus } from '@/hooks/cabinet/useKeyStatus';
import { useAction } from '@/hooks/useAction';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings } from '@/hooks/useSettings';
import { setAppLock } from '@/services/appLock';
import { changeLanguage, updateSettings } from '@/services/settings';
import { formatNumericDate } from '@/utils/format';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { language, analyticsOn, appLock, remindersOn } = useSettings();
  const keyStatus = useKeyStatus();
  const plan = usePlanText();
  const toggleLock = useAction((isOn: boolean) => setAppLock(dependencies, isOn));
  const toggleAnalytics = useAction((isOn: boolean) => updateSettings(dependencies, { analyticsOn: isOn }));
  const selectLanguage = useAction((value: Language) => changeLanguage(dependencies, value));

  function describeKey(): string {
    if (keyStatus.state === 'absent') return t('settings.keyAbsent');
    if (keyStatus.state === 'expired') return t('cabinet.key.states.expired');
    return t('settings.keyValidTo', { date: formatNumericDate(getKyivDate(keyStatus.validTo)) });
  }

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ProprietorCard />
      <PermissionNotice permission="denied" />
      <Section title={t('settings.sections.taxes')} variant="label">
        <RowGroup>
          <SettingsLink route="TaxRegimes" icon="layers" title={t('profile.regimes.title')} />
          <SettingsLink route="RecipientAccounts" icon="hash" title={t('payments.accounts.title')} />
          <SettingsLink
            route="Reminders"
            icon="bell"
            title={t('reminders.title')}
            subtitle={remindersOn ? undefined : t('settings.remindersOff')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.sections.connections')} variant="label">
        <RowGroup>
          <SettingsLink route="Banks" icon="credit-card" title={t('banks.title')} />
          <SettingsLink route="SignatureKey" icon="key" title={t('settings.signatureKey')} subtitle={describeKey()} />
        </RowGroup>
      </Section>
      <Section title={t('settings.sections.app')} variant="label">
        <RowGroup>
          <SettingsLink route="Account" icon="star" title={t('account.title')} subtitle={plan.name} />
          <SwitchRow
            leading={<IconTile icon="lock" size="medium" />}
            title={t('settings.lock.title')}
            subtitle={t('settings.lock.note')}
            value={appLock}
            onChange={toggleLock.run}
          />
          <SwitchRow
            leading={<IconTile icon="bar-chart-2" size="medium" />}
            title={t('onboarding.privacy.analytics')}
            subtitle={t('onboarding.privacy.analyticsNote')}
            value={analyticsOn === true}
            onChange={toggleAnalytics.run}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.sections.language')} variant="label">
        <SegmentedControl
          label={t('settings.sections.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={selectLanguage.run}
        />
      </Section>
      <Section title={t('settings.sections.about')} variant="label">
        <RowGroup>
          <SettingsLink route="Disclaimer" icon="info" title={t('settings.disclaimer.title')} />
          <SettingsLink route="Privacy" icon="eye-off" title={t('settings.privacy.title')} />
        </RowGroup>
      </Section>
      <DeveloperNotices />
      <EraseDataButton />
      <AppText variant="note" color="muted" align="center">
        {t('settings.version', { version: dependencies.appVersion })}
      </AppText>
    </Screen>
  );
}
