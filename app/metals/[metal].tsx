import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MetalScreen } from '@/components/metal/MetalScreen';
import { MissingScreen } from '@/components/shell/MissingScreen';
import { metalSchema } from '@/types/primitives';

export default function MetalRoute(): ReactElement {
  const metal = metalSchema.safeParse(useLocalSearchParams().metal).data;
  return metal ? <MetalScreen metal={metal} /> : <MissingScreen subject="page" />;
}
