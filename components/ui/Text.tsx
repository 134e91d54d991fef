import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const VARIANT_CLASSES = {
  headline: 'font-extrabold tracking-[-0.5px]',
  title: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.6px]',
  figure: 'font-bold text-[18px] leading-[24px] tracking-[-0.2px]',
  button: 'font-semibold text-[16px] leading-[22px]',
  input: 'font-regular text-[16px] leading-[22px]',
  body: 'font-semibold text-[15px] leading-[20px]',
  paragraph: 'font-regular text-[14px] leading-[20px]',
  secondary: 'font-regular text-[13px] leading-[18px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-semibold text-[12px] leading-[16px]',

  section: 'font-bold text-[11px] uppercase leading-[16px] tracking-[0.7px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  onAccent: 'text-on-accent',
  background: 'text-background',
  gain: 'text-gain',
  loss: 'text-loss',
  warning: 'text-warning',
};

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
  /** Gives digits equal widths, so that figures align in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  isTabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? [TABULAR_FIGURES, style] : style}
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : 2}
      {...props}
    />
  );
}
