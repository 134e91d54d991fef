import { useStore } from 'zustand';

import type { CalendarDate } from '@/types/primitives';
import { getCalendarDate } from '@/utils/dates';

import { useStores } from './useStores';

export function useNow(): Date {
  return useStore(useStores().time, ({ now }) => now);
}

export function useToday(): CalendarDate {
  return useStore(useStores().time, ({ now }) => getCalendarDate(now));
}
