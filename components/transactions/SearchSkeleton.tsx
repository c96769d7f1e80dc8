import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { Inline } from '../ui/Inline';
import { LoadingBlock } from '../ui/LoadingBlock';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';

const ROW_COUNT = 3;

/** Placeholder rows for a search that is still running and has no match yet. */
export function SearchSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('transactions.list.searching')}>
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Inline key={index} gap="md" style={styles.row}>
            <LoadingBlock width={sizes.tile.row} height={sizes.tile.row} />
            <Stack gap="sm" style={styles.lines}>
              <LoadingBlock width="80%" height={spacing.md} />
              <LoadingBlock width="45%" height={spacing.md} />
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  lines: { flex: 1 },
});
