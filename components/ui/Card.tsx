import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

interface CardProps extends PropsWithChildren {
  isTinted?: boolean;
  className?: string;
}

export function Card({ isTinted = false, className = '', children }: CardProps): ReactElement {
  const colorClassName = isTinted ? 'border-accent bg-tinted' : 'border-border bg-card';
  return (
    <View
      className={`overflow-hidden rounded-card border ${colorClassName} ${className}`}
      style={SHADOWS.card}
    >
      {children}
    </View>
  );
}
