import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Note } from './Note';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function getInputBoxClassName(error: string | undefined, isFocused = false): string {
  const restingBorder = isFocused ? 'border-link' : 'border-border';
  return `min-h-12 flex-row items-center rounded-control border bg-input ${error ? 'border-loss' : restingBorder}`;
}

export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Note role="alert" aria-live="polite" tone="loss">
          {error}
        </Note>
      ) : null}
      {hint && !error ? <Note>{hint}</Note> : null}
    </View>
  );
}
