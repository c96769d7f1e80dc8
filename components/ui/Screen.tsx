import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { useIsTabScreen } from '@/hooks/useBottomInset';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import { TruncatedText } from './TruncatedText';

interface Props extends Omit<ScreenLayoutProps, 'header'> {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
}

/** A screen with the standard header: a large title on a tab, a back button on a pushed screen. */
export function Screen({ title, subtitle, actions, ...layoutProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();

  const header = (
    <Inline gap="md" style={styles.header}>
      {!isTabScreen && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isTabScreen ? 'figure' : 'header'}>
          {title}
        </AppText>
        {subtitle ? (
          <TruncatedText variant="note" color="muted" numberOfLines={2}>
            {subtitle}
          </TruncatedText>
        ) : null}
      </View>
      {actions ? <Inline>{actions}</Inline> : null}
    </Inline>
  );

  return <ScreenLayout header={header} {...layoutProps} />;
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  titles: { flex: 1 },
});
