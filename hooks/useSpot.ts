import { useStore } from 'zustand';

import type { SpotState } from '@/store/spotStore';

import { useStores } from './useStores';

export function useSpot(): SpotState {
  return useStore(useStores().spot);
}
