import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';
import type { BankProvider } from '@/domain/banks/types';
import { AppText } from '../ui/AppText';

interface Props {
  provider: BankProvider;
}

const BACKGROUNDS: Record<BankProvider, ColorName> = { monobank: 'text', privatbank: 'success', novapay: 'accentText' };

export function BankMonogram({ provider }: Props) {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[BACKGROUNDS[provider]] }]}>
      <AppText variant="header" color="onHero" allowFontScaling={false} testID="unscaled-text">
        {t(`banks.providers.${provider}.name`).charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile.row,
    height: sizes.tile.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
