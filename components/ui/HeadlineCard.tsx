import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { GreenSurface } from './GreenSurface';
import { Text } from './Text';

const FIGURE_FONT_SIZE = 34;
/** Mean advance of a character of the figure, in ems. */
const CHARACTER_WIDTH = 0.6;
/** Screen gutter plus card padding, on both sides. */
const HORIZONTAL_INSET = 80;

interface HeadlineCardProps extends PropsWithChildren {
  label: string;
  figure: string;
}

export function HeadlineCard({ label, figure, children }: HeadlineCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingFontSize = (width - HORIZONTAL_INSET) / (figure.length * CHARACTER_WIDTH);
  const fontSize = Math.min(FIGURE_FONT_SIZE * fontScale, fittingFontSize);
  return (
    <View className="rounded-card bg-headline" style={SHADOWS.card}>
      <GreenSurface className="gap-0.5 px-5 py-4">
        <Text variant="section" tone="link">
          {label}
        </Text>
        <Text variant="headline" isTabular allowFontScaling={false} style={{ fontSize }}>
          {figure}
        </Text>
        {children}
      </GreenSurface>
    </View>
  );
}
