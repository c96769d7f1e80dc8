import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { shiftDays } from '@/domain/dates';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useToday } from '@/hooks/useToday';
import { getActiveProfile } from '@/services/profiles/profiles';
import { runCabinetCheck } from '@/store/cabinetStore';
import type { DevMenuProps } from '../menu/devMenuProps';
import { buildTestContainer, CONTAINER_FORMATS, type ContainerFormat } from './testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from './testKeys';

const FORMAT_OPTIONS = Object.entries(CONTAINER_FORMATS).map(([value, { label }]) => ({
  value: value as ContainerFormat,
  label,
}));

const VARIANTS = [
  { value: 'valid', label: 'Valid' },
  { value: 'expiring', label: 'Expires in 12 days', remainingDayCount: 12 },
  { value: 'expired', label: 'Expired', remainingDayCount: -1 },
  { value: 'foreign', label: "Another person's", owner: { name: 'Стороння Олена Петрівна', taxId: '9999900013' } },
];

export function TestKeyMenu({ preview: { dependencies, cabinet } }: DevMenuProps) {
  const profile = useDataQuery(getActiveProfile);
  const today = useToday();
  const [format, setFormat] = useState<ContainerFormat>('jks');
  const [variantName, setVariantName] = useState('valid');
  if (!profile) return null;

  const { remainingDayCount, owner = profile } = VARIANTS.find(({ value }) => value === variantName) ?? {};
  const keyOptions = { validToDate: remainingDayCount ? shiftDays(today, remainingDayCount) : undefined };
  const downloadFile = (file: { name: string; bytes: Uint8Array }) =>
    dependencies.files.shareFile({ ...file, mimeType: 'application/octet-stream' });

  const installKey = async () => {
    await cabinet.installTestKey(profile.id, keyOptions);
    await runCabinetCheck(dependencies, profile.id);
  };

  async function downloadCertificates() {
    for (const [purpose, { certificate }] of Object.entries(getTestCredentials(owner, keyOptions))) {
      await downloadFile({ name: `${purpose}.cer`, bytes: certificate.der });
    }
  }

  return (
    <Section title="Signature key" variant="label">
      <AppText
        selectable
        variant="note"
        color="muted"
      >{`Test keys belong to the active profile. Password: ${TEST_KEY_PASSWORD}`}</AppText>
      <SelectField label="Certificate" options={VARIANTS} value={variantName} onChange={setVariantName} />
      <Button
        isCompact
        variant="secondary"
        label="Install test key"
        isDisabled={owner !== profile}
        onPress={installKey}
      />
      <SelectField label="File format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <Button
        isCompact
        variant="secondary"
        label="Download key file"
        onPress={() => downloadFile(buildTestContainer(format, getTestCredentials(owner, keyOptions)))}
      />
      <Button isCompact variant="secondary" label="Download .cer files" onPress={downloadCertificates} />
    </Section>
  );
}
