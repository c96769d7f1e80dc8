import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { DatePickerProps } from '@/components/ui/DatePickerContext';
import { spacing, typography } from '@/constants/theme';

export function BrowserDatePicker({ title, date, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(date);

  return (
    <BottomSheet title={title} onClose={() => onClose()}>
      <input
        type="date"
        value={selection}
        onChange={(event) => setSelection(event.target.value)}
        style={{ padding: spacing.md, fontSize: typography.section.fontSize }}
      />
      <Button label={t('common.done')} onPress={() => onClose(selection || undefined)} />
    </BottomSheet>
  );
}
