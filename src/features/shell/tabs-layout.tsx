import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useInertWhenCovered } from '@/components/accessibility/assistive';
import { Pressable } from '@/components/controls/pressable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { PageFade } from '@/components/layout/page-fade';
import { GUTTER, SHADOWS, TAB_BAR_HEIGHT } from '@/components/theme/shape';
import { useIsCompact } from '@/components/theme/widths';

const TABS = [
  { name: 'index', label: 'This Week', icon: 'sun' },
  { name: 'playbook', label: 'Playbook', icon: 'book-open' },
  { name: 'settings', label: 'Settings', icon: 'sliders' },
] as const;

type TabProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, 'navigation'> & { routeKey?: string; isOpen: boolean };

function Tab({ name, label, icon, routeKey, isOpen, navigation }: TabProps) {
  const isCompact = useIsCompact();
  const tone = isOpen ? 'clay' : 'quiet';

  function open() {
    // The event lets a tab that is already open return to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Pressable
      grow
      role="tab"
      aria-label={label}
      aria-selected={isOpen}
      onPress={open}
      className="items-center justify-center gap-0.5"
    >
      <Icon name={icon} tone={tone} size={isCompact ? 28 : 21} />
      {!isCompact && (
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

function FloatingBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      className="absolute w-full max-w-column flex-row gap-2.5 self-center px-4"
      style={{ bottom: Math.max(insets.bottom, GUTTER), height: TAB_BAR_HEIGHT }}
      {...useInertWhenCovered()}
    >
      <View
        role="tablist"
        className="flex-1 flex-row rounded-card border border-line bg-card px-1"
        style={SHADOWS.floating}
      >
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            navigation={navigation}
            routeKey={state.routes.find((route) => route.name === tab.name)?.key}
            isOpen={state.routes[state.index]?.name === tab.name}
          />
        ))}
      </View>
      <Pressable
        aria-label="Log time"
        onPress={() => router.navigate('/log')}
        className="items-center justify-center rounded-card bg-clay"
        style={{ ...SHADOWS.floating, width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT }}
      >
        <Icon name="plus" tone="on-clay" size={28} />
      </Pressable>
    </View>
  );
}

export const TabsLayout = () => (
  <Tabs
    screenOptions={{ headerShown: false }}
    tabBar={(props) => (
      <>
        <PageFade height={Math.max(props.insets.bottom, GUTTER) + TAB_BAR_HEIGHT + GUTTER} />
        <FloatingBar {...props} />
      </>
    )}
  >
    {TABS.map(({ name }) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);
