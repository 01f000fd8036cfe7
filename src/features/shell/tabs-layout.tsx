import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useOutOfReach } from '@/components/screens/frame';
import { Icon } from '@/components/display/icon';
import { PageFade } from '@/components/layout/page-fade';
import { useIsCramped } from '@/components/theme/widths';
import { GUTTER, SHADOWS, TAB_BAR_HEIGHT } from '@/components/theme/shape';
import { Touch } from '@/components/controls/pressable';
import { Words } from '@/components/display/text';

const TABS = [
  { name: 'index', label: 'This Week', icon: 'sun' },
  { name: 'playbook', label: 'Playbook', icon: 'book-open' },
  { name: 'settings', label: 'Settings', icon: 'sliders' },
] as const;

function FloatingBar({ state, navigation, insets }: BottomTabBarProps) {
  const isCramped = useIsCramped();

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
      {...useOutOfReach()}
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
            <Touch
              key={name}
              grow
              role="tab"
              aria-label={label}
              aria-selected={isOpen}
              onPress={() => open(name)}
              className="items-center justify-center gap-0.5"
            >
              <Icon name={icon} tone={tone} size={isCramped ? 28 : 21} />
              {!isCramped && (
                <Words kind="caption" tone={tone}>
                  {label}
                </Words>
              )}
            </Touch>
          );
        })}
      </View>
      <Touch
        aria-label="Log time"
        onPress={() => router.navigate('/log')}
        className="items-center justify-center rounded-card bg-clay"
        style={{ ...SHADOWS.floating, width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT }}
      >
        <Icon name="plus" tone="on-clay" size={28} />
      </Touch>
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
