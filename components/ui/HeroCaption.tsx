import { AppText } from './AppText';

interface Props {
  children: string;
}

/** The uppercase label at the top of a `HeroCard`. */
export function HeroCaption({ children }: Props) {
  return (
    <AppText variant="overline" color="onHeroMuted">
      {children}
    </AppText>
  );
}
