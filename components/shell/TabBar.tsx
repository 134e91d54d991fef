import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS, TAB_BAR } from '@/constants/theme';

export const TABS = [
  { routeName: 'index', label: 'Portfolio', icon: House },
  { routeName: 'holdings', label: 'Holdings', icon: Layers },
  { routeName: 'scrap', label: 'Scrap', icon: Scale },
  { routeName: 'reports', label: 'Reports', icon: ChartPie },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const position = {
    height: TAB_BAR.height,
    bottom: Math.max(insets.bottom, TAB_BAR.minimumOffset),
  };
  return (
    <>
      {/* Hides the content that would scroll through the gap under the bar. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: position.bottom + TAB_BAR.height / 2 }}
      />
      <View
        role="tablist"
        className="absolute inset-x-4 flex-row rounded-sheet border border-border bg-card px-2"
        style={[SHADOWS.floating, position]}
      >
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <View className={`rounded-full px-4 py-1 ${isSelected ? 'bg-accent' : 'bg-card'}`}>
                <Icon icon={icon} color={isSelected ? 'onAccent' : 'muted'} size={22} />
              </View>
              <Text
                variant="caption"
                tone={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
