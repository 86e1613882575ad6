import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import { shadows } from '@/lib/theme/tokens';
import { cx } from '@/lib/utils/cx';
import { InTabsContext } from './Header';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Tab {
  route: string;
  label: string;
  icon: IconName;
  badge?: number;
}

function TabButton({
  tab,
  active,
  onPress,
}: {
  tab: Tab;
  active: boolean;
  onPress: () => void;
}): ReactNode {
  const { label, icon, badge = 0 } = tab;
  return (
    <Tap
      role="tab"
      aria-selected={active}
      aria-label={badge > 0 ? `${label}, ${badge} unread` : label}
      onPress={onPress}
      className="min-w-11 grow items-center gap-0.5"
    >
      <View
        className={cx(
          'h-8 w-11 items-center justify-center rounded-full',
          active ? 'bg-brand-fill' : 'bg-transparent',
        )}
      >
        <Icon
          name={icon}
          size={21}
          tone={active ? 'on-fill' : 'muted'}
          weight={active ? 'fill' : 'regular'}
        />
        {badge > 0 && (
          <View className="absolute -right-1 -top-1 min-w-[18px] items-center rounded-full border border-card bg-bad px-1">
            <Text variant="tag" tone="on-fill" maxFontSizeMultiplier={1}>
              {badge > 99 ? '99+' : badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="meta"
        tone={active ? 'brand' : 'muted'}
        maxFontSizeMultiplier={1.1}
        className="tracking-[-0.3px]"
      >
        {label}
      </Text>
    </Tap>
  );
}

function Capsule({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  return (
    <View
      className="absolute inset-x-0 items-center px-2"
      style={{ bottom: Math.max(insets.bottom, 12), pointerEvents: 'box-none' }}
    >
      <View
        role="tablist"
        style={shadows.floating}
        className="w-full max-w-[366px] flex-row rounded-full border border-hairline bg-card px-2.5 py-2"
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.route}
            tab={tab}
            active={state.routes[state.index]?.name === tab.route}
            onPress={() => navigation.navigate(tab.route)}
          />
        ))}
      </View>
    </View>
  );
}

/** On the web, a tab behind the open one would otherwise stay in the keyboard's tab order. */
function Scene({ children }: PropsWithChildren): ReactNode {
  return <View className={cx('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>;
}

export function FloatingTabs({ tabs }: { tabs: Tab[] }): ReactNode {
  return (
    <InTabsContext value={true}>
      <Tabs
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <Capsule tabs={tabs} {...props} />}
      >
        {tabs.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}
