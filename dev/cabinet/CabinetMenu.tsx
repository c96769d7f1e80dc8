import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DevMenuProps } from '../menu/devMenuProps';
import { AUTHORITY_FAULTS, BALANCE_SCENARIOS, CABINET_FAULTS } from './serverState';
import { TestKeyMenu } from './TestKeyMenu';

const POLL_OPTIONS = [0, 1, 3, 100].map((value) => ({ value, label: String(value) }));

function listOptions<Value extends string>(labels: Record<Value, string>) {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

export function CabinetMenu({ preview, applyChange }: DevMenuProps) {
  const { server } = preview.cabinet;
  const settings = server.getSettings();
  const updateSettings = (changes: Partial<typeof settings>) => applyChange(() => server.updateSettings(changes));

  return (
    <>
      <TestKeyMenu preview={preview} applyChange={applyChange} />
      <Section title="Tax cabinet" variant="label">
        <SelectField
          label="Balances"
          options={listOptions(BALANCE_SCENARIOS)}
          value={settings.balanceScenario}
          onChange={(balanceScenario) => updateSettings({ balanceScenario })}
        />
        <SelectField
          label="Cabinet fault"
          options={listOptions(CABINET_FAULTS)}
          value={settings.fault}
          onChange={(fault) => updateSettings({ fault })}
        />
        <SelectField
          label="Polls before receipt 2"
          options={POLL_OPTIONS}
          value={settings.pendingPollCount}
          onChange={(pendingPollCount) => updateSettings({ pendingPollCount })}
        />
        <SelectField
          label="Key issuer fault"
          options={listOptions(AUTHORITY_FAULTS)}
          value={settings.authorityFault}
          onChange={(authorityFault) => updateSettings({ authorityFault })}
        />
        <RowGroup>
          <SwitchRow
            title="Registered in another group"
            value={settings.hasOtherGroup}
            onChange={(hasOtherGroup) => updateSettings({ hasOtherGroup })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
