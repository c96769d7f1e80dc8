import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { colors, radii, spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDataVersion } from '@/hooks/useDataQuery';
import { AccountMenu } from '../account/AccountMenu';
import { BankMenu } from '../banks/BankMenu';
import { CabinetMenu } from '../cabinet/CabinetMenu';
import { DEMO_NAMES, type DemoName } from '../demo/loadDemo';
import { RegisterMenu } from '../register/RegisterMenu';
import { DeviceMenu } from './DeviceMenu';
import { NotificationMenu } from './NotificationMenu';

const DEMO_TITLES: Record<DemoName, string> = {
  empty: 'Group 3, nothing imported',
  freelancer: 'Group 3 freelancer, USD and UAH',
  shop: 'Group 2 shop with employees',
};

const AREA_MENUS = [DeviceMenu, NotificationMenu, BankMenu, AccountMenu, CabinetMenu, RegisterMenu];

export function DevMenu() {
  const { preview } = window;
  const [isOpen, setIsOpen] = useState(false);
  useDataVersion();

  const { run: applyChange, isRunning } = useAction(async (change: () => unknown) => {
    await change();
    preview.dependencies.dataChanges.notify();
  });

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        testID="dev-menu-handle"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="tool" size="small" color="onHero" />
      </Pressable>
    );
  }
  return (
    <BottomSheet title="Dev menu" onClose={() => setIsOpen(false)}>
      <Section title="Replace all data with" variant="label">
        <RowGroup>
          {DEMO_NAMES.map((name) => (
            <ListRow
              key={name}
              title={DEMO_TITLES[name]}
              isDisabled={isRunning}
              onPress={() => applyChange(() => preview.loadDemo(name).then(() => setIsOpen(false)))}
            />
          ))}
          <ListRow title="A fresh install" titleColor="danger" onPress={preview.resetData} />
        </RowGroup>
      </Section>
      {AREA_MENUS.map((AreaMenu, index) => (
        <AreaMenu key={index} preview={preview} applyChange={applyChange} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xxs,
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.scrim,
  },
});
