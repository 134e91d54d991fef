import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-12 bg-primary px-2.5', color: 'onPrimary' },
  outline: { className: 'min-h-12 border border-primary px-2.5', color: 'primary' },
  destructive: { className: 'min-h-12 bg-loss px-2.5', color: 'background' },
  link: { className: 'min-h-11 min-w-11', color: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        variant={variant === 'link' ? 'label' : 'button'}
        tone={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
