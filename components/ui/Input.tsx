import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { getInputBoxClassName } from './Field';
import { Note } from './Note';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  leading?: ReactNode;
  /** A unit or a converted value, after the text. */
  suffix?: string;
  trailing?: ReactNode;
}

export function Input({
  label,
  error,
  leading,
  suffix,
  trailing,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getInputBoxClassName(error, isFocused)}>
      {leading && <View className="pl-3.5">{leading}</View>}
      <TextInput
        aria-label={label}
        // iOS number pads have no return key unless this is set.
        returnKeyType="done"
        // These keep locations and dealers out of the keyboard's dictionary and autofill services.
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        cursorColor={palette.link}
        className="min-h-[46px] w-0 flex-1 px-3 py-2.5 font-regular text-[16px] text-foreground outline-none"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? <Note className="pr-3">{suffix}</Note> : null}
      {trailing}
    </View>
  );
}
