import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';
import { heroStyles } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';

interface Props {
  label: string;
  amountMinor: number;
}

/** The caption and large amount at the top of a `HeroCard`. */
export function HeroFigure({ label, amountMinor }: Props) {
  return (
    <Stack gap="xxs">
      <AppText color="onHeroMuted" style={heroStyles.smallText}>
        {label}
      </AppText>
      <FittedText variant="hero" color="onHero">
        {formatMoney(amountMinor)}
      </FittedText>
    </Stack>
  );
}
