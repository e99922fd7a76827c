import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { SectionName } from '@/app/navigation/routes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

const SECTION_ICONS: Record<SectionName, IconName> = {
  Schedule: 'calendar',
  Clients: 'account-multiple',
  Procedures: 'spa',
  Income: 'poll',
  Settings: 'cog',
};

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderBottomWidth: BORDER_WIDTHS.heavy,
  },
  barTabs: { flexDirection: 'row', padding: SPACING.sm },
  barTab: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.sm,
  },
  rail: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRightWidth: BORDER_WIDTHS.heavy,
  },
  railTabs: { gap: SPACING.sm, padding: SPACING.sm, paddingTop: SPACING.lg },
  railTab: {
    gap: SPACING.xs,
    minWidth: 108,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  tab: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  selected: { backgroundColor: colors.primary },
  barLabel: { letterSpacing: 0.5 },
}));

/** A top bar that labels the selected tab, or in the wide layout a rail that labels all. */
export function SectionTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isRail = useIsWideLayout();

  const tabs = state.routes.map((route, index) => {
    const sectionName = route.name as SectionName;
    const label = t(`sections.${sectionName}`);
    const isSelected = index === state.index;
    const color = isSelected ? 'onPrimary' : 'textSecondary';

    function selectTab(): void {
      // The section's stack listens to this event and returns to its first screen on a second tap.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={selectTab}
        style={[styles.tab, isRail ? styles.railTab : styles.barTab, isSelected && styles.selected]}
      >
        <Icon name={SECTION_ICONS[sectionName]} size={isRail ? 28 : 24} color={color} />
        {(isRail || isSelected) && (
          // As in the platforms' own tab bars, labels keep their size at a large font scale.
          <Text
            variant={isRail ? 'chip' : 'label'}
            color={color}
            maxFontSizeMultiplier={1}
            style={styles.barLabel}
          >
            {label}
          </Text>
        )}
      </Touchable>
    );
  });

  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left };
  if (isRail) {
    return (
      <View style={[styles.rail, insetStyle, { paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false}>
          <View role="tablist" style={styles.railTabs}>
            {tabs}
          </View>
        </ScrollView>
      </View>
    );
  }
  return (
    <View style={[styles.bar, insetStyle, { paddingRight: insets.right }]}>
      <View role="tablist" style={styles.barTabs}>
        {tabs}
      </View>
    </View>
  );
}
