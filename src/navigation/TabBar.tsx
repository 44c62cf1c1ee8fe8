import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TraderTabParams } from '../screens/trader/routes';
import { CountBadge } from '../ui/components/CountBadge';
import { Icon, type IconName } from '../ui/components/Icon';
import { Text } from '../ui/components/Text';
import { Touchable } from '../ui/components/Touchable';
import { createThemedStyles } from '../ui/theme';
import { radii } from '../ui/tokens';

const TAB_ICONS: Record<keyof TraderTabParams, { selected: IconName; unselected: IconName }> = {
  Feed: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Search: { selected: 'magnify', unselected: 'magnify' },
  Closet: { selected: 'shoe-sneaker', unselected: 'shoe-sneaker' },
  Trades: { selected: 'swap-horizontal-bold', unselected: 'swap-horizontal' },
  Profile: { selected: 'account-circle', unselected: 'account-circle-outline' },
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const colour = isSelected ? 'text' : 'accentText';
        const icons = TAB_ICONS[route.name as keyof TraderTabParams];
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              badgeCount > 0 ? `${route.name}, ${badgeCount} waiting for you` : route.name
            }
            aria-selected={isSelected}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icons.selected : icons.unselected} size={26} colour={colour} />
            <Text variant="badge" colour={colour} maxFontSizeMultiplier={1.2}>
              {route.name}
            </Text>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <CountBadge count={badgeCount} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.border,
    borderTopLeftRadius: radii.body,
    borderTopRightRadius: radii.body,
    backgroundColor: colours.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 8, paddingBottom: 2 },
  badge: { position: 'absolute', top: 4, left: '56%' },
}));
