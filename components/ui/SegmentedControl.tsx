import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import type { SelectProps } from './OptionSheet';
import { Text } from './Text';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-subtle px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-auto py-1 active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1.5 ${isSelected ? 'bg-raised' : 'bg-subtle'}`}
              style={isSelected && SHADOWS.card}
            >
              <Text
                variant="label"
                tone={isSelected ? 'foreground' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
