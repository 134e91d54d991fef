import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { buildColorVariables, HEADLINE_PALETTE } from '@/constants/theme';
import { PaletteContext } from '@/hooks/usePalette';

const HEADLINE_VARIABLES = vars(buildColorVariables(HEADLINE_PALETTE));

/** Switches every colour token in `children` to the palette for a deep green background. */
export function GreenSurface({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  return (
    <PaletteContext value={HEADLINE_PALETTE}>
      <View className={className} style={HEADLINE_VARIABLES}>
        {children}
      </View>
    </PaletteContext>
  );
}
