import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Filing, ReturnFile } from '@/domain/filings/types';
import { useParsedForms } from '@/hooks/reports/useParsedForms';
import { useReturnSummary } from '@/hooks/reports/useReturnSummary';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';
import { HeroCaption } from '../ui/HeroCaption';
import { HeroCard } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';
import { DeclarationFields } from './DeclarationFields';
import { EmployerReturnFields } from './EmployerReturnFields';
import { FilerFields } from './FilerFields';

interface Props {
  filing: Filing;
  files: ReturnFile[];
  /** Shown between the summary and the fields. */
  children?: ReactNode;
}

/** A return in plain words. Every value is read back from `files`, so the preview cannot differ from them. */
export function ReturnPreview({ filing: { type, period }, files, children }: Props) {
  const forms = useParsedForms(files);
  const [headline, ...otherLines] = useReturnSummary(type, forms);

  return (
    <>
      <HeroCard testID="return-summary">
        <Stack gap="xxs">
          <HeroCaption>{headline.label}</HeroCaption>
          <FittedText variant="hero" color="onHero">
            {headline.value}
          </FittedText>
        </Stack>
        {otherLines.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="note" color="onHeroMuted">
              {label}
            </AppText>
            <AppText variant="section" color="onHero">
              {value}
            </AppText>
          </View>
        ))}
      </HeroCard>
      {children}
      {type === 'declaration' ? (
        <DeclarationFields forms={forms} period={period} />
      ) : (
        <EmployerReturnFields forms={forms} period={period} />
      )}
      <FilerFields form={forms[0]} />
    </>
  );
}
