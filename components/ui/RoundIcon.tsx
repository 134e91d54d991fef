import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

const TONES = {
  plain: { className: '', color: 'foreground' },
  neutral: { className: 'bg-subtle', color: 'foreground' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  gain: { className: 'bg-gain-surface', color: 'gain' },
  loss: { className: 'bg-loss-surface', color: 'loss' },
  warning: { className: 'bg-warning-surface', color: 'warning' },
} as const;

export type RoundIconTone = keyof typeof TONES;

interface RoundIconProps {
  icon: LucideIcon;
  tone?: RoundIconTone;
  size?: number;
}

export function RoundIcon({ icon, tone = 'neutral', size = 36 }: RoundIconProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].className}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={TONES[tone].color} size={Math.round(size * 0.48)} />
    </View>
  );
}
