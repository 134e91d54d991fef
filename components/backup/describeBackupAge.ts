import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Timestamp } from '@/types/primitives';

export function describeBackupAge(lastBackupAt: Timestamp | null, now: Date): string {
  if (lastBackupAt === null) return 'No backup yet';
  const dayCount = differenceInCalendarDays(now, lastBackupAt);
  if (dayCount < 1) return 'Last backup today';
  return dayCount === 1 ? 'Last backup yesterday' : `Last backup ${dayCount} days ago`;
}
