import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { parseDateInput } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { formatNumericDate } from '@/utils/format';
import { BIOMETRICS_RESULT_KEY } from '../browser/device';
import type { DevMenuProps } from './devMenuProps';

const BIOMETRICS_OPTIONS = ['confirmed', 'cancelled', 'unavailable'].map((value) => ({ value, label: value }));

export function DeviceMenu({ preview, applyChange }: DevMenuProps) {
  const { clock, network, storage } = preview;
  const [dateText, setDateText] = useState(formatNumericDate(useToday()));
  const date = parseDateInput(dateText);

  return (
    <>
      <Section title="Clock and network" variant="label">
        <DateField label="Today" value={dateText} onChangeText={setDateText} />
        <Button
          isCompact
          label="Set date"
          variant="secondary"
          isDisabled={!date}
          onPress={() => date && preview.setDate(date)}
        />
        <RowGroup>
          <SwitchRow
            title="Skip waits"
            subtitle="A wait, such as a bank's rate limit, moves the clock instead."
            value={clock.isSkippingWaits}
            onChange={(isSkippingWaits) => applyChange(() => Object.assign(clock, { isSkippingWaits }))}
          />
          <SwitchRow
            title="Offline"
            value={network.isOffline()}
            onChange={(isOffline) => applyChange(() => network.setOffline(isOffline))}
          />
        </RowGroup>
      </Section>
      <Section title="Next biometrics result" variant="label">
        <SegmentedControl
          label="Next biometrics result"
          options={BIOMETRICS_OPTIONS}
          value={storage.readValue<string>(BIOMETRICS_RESULT_KEY, 'confirmed')}
          onChange={(result) => applyChange(() => storage.writeValue(BIOMETRICS_RESULT_KEY, result))}
        />
      </Section>
    </>
  );
}
