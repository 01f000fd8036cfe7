import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/pressable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { PageFade } from '@/components/layout/page-fade';
import { useInertWhenCovered } from '@/components/screens/frame';
import { GUTTER, SHADOWS, TAB_BAR_HEIGHT } from '@/components/theme/shape';
import { useIsCompact } from '@/components/theme/widths';

const TABS = [
  { name: 'index', label: 'This Week', icon: 'sun' },
  { name: 'playbook', label: 'Playbook', icon: 'book-open' },
  { name: 'settings', label: 'Settings', icon: 'sliders' },
] as const;

function FloatingBar({ state, navigation, insets }: BottomTabBarProps) {
  const isCompact = useIsCompact();

  function open(name: string) {
    // The event lets a tab that is already open return to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find((route) => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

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
        {TABS.map(({ name, label, icon }) => {
          const isOpen = state.routes[state.index]?.name === name;
          const tone = isOpen ? 'clay' : 'quiet';
          return (
            <Pressable
              key={name}
              grow
              role="tab"
              aria-label={label}
              aria-selected={isOpen}
              onPress={() => open(name)}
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
        })}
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
