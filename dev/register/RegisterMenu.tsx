import { millisecondsInHour } from 'date-fns/constants';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DevMenuProps } from '../menu/devMenuProps';
import type { FiscalSwitches } from './serverState';

const TOGGLES = [
  ['sendsErrorsAsTickets', 'Send errors as tickets'],
  ['quotesNumbers', 'Quote numbers in JSON'],
  ['requiresTimestamp', 'Require a signature timestamp'],
  ['enforcesOfflineLimits', 'Enforce the offline limits'],
  ['acceptsNumberGap', 'Accept a gap before an offline session'],
  ['rollsBackSessionEnd', 'Roll back an unacknowledged session end'],
  ['barsOfflineWork', 'Issue no offline seed'],
  ['hasNoRegisters', 'List no registers'],
] as const;

export function RegisterMenu({ preview, applyChange }: DevMenuProps) {
  const { server } = preview.register;
  const switches = server.getSwitches();
  const changeSwitches = (changes: Partial<FiscalSwitches>) => applyChange(() => server.setSwitches(changes));

  return (
    <Section title="Fiscal server" variant="label">
      <SelectField
        label="Outage"
        options={[
          { value: 'none', label: 'None' },
          { value: 'unreachable', label: 'Unreachable' },
          { value: 'status503', label: 'HTTP 503' },
        ]}
        value={switches.outage}
        onChange={(outage) => changeSwitches({ outage })}
      />
      <SelectField
        label="Drop the connection"
        options={[
          { value: 'none', label: 'Never' },
          { value: 'beforeRegistering', label: 'Before registering a document' },
          { value: 'afterRegistering', label: 'After registering a document' },
        ]}
        value={switches.connectionDrop}
        onChange={(connectionDrop) => changeSwitches({ connectionDrop })}
      />
      <RowGroup>
        {TOGGLES.map(([name, title]) => (
          <SwitchRow
            key={name}
            title={title}
            value={switches[name]}
            onChange={(value) => changeSwitches({ [name]: value })}
          />
        ))}
      </RowGroup>
      <Button
        isCompact
        label="Advance the clock by 6 hours"
        variant="secondary"
        onPress={() => applyChange(() => preview.clock.advanceTime(6 * millisecondsInHour))}
      />
    </Section>
  );
}
