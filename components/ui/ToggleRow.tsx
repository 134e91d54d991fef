import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';

import { ListRow } from './ListRow';
import { RoundIcon } from './RoundIcon';

const THUMB_TRAVEL = 20;

function ToggleTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View className={`w-12 items-start rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-track'}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-thumb'}`} />
      </Animated.View>
    </View>
  );
}

interface ToggleRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ icon, title, subtitle, isOn, onChange }: ToggleRowProps): ReactElement {
  const { haptics } = useServices();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      leading={<RoundIcon icon={icon} />}
      trailing={<ToggleTrack isOn={isOn} />}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
    />
  );
}
