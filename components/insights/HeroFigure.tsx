import { formatMoney } from '@/utils/format';
import { FittedText } from '../ui/FittedText';
import { HeroCaption } from '../ui/HeroCaption';
import { Stack } from '../ui/Stack';

interface Props {
  label: string;
  amountMinor: number;
}

/** The caption and large amount at the top of a `HeroCard`. */
export function HeroFigure({ label, amountMinor }: Props) {
  return (
    <Stack gap="xxs">
      <HeroCaption>{label}</HeroCaption>
      <FittedText variant="hero" color="onHero">
        {formatMoney(amountMinor)}
      </FittedText>
    </Stack>
  );
}
