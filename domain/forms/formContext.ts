import type { Currency } from '@/constants/currencies';
import type { CalendarDate } from '@/types/primitives';
import type { Region } from '@/types/region';
import type { DailySnapshot } from '@/types/spot';

/** What a form's rules need to know besides its own values. */
export interface FormContext {
  region: Region;
  today: CalendarDate;
  displayCurrency: Currency;
  snapshots: DailySnapshot[];
  /** When true, an error message must not state a stored quantity. */
  isStealth: boolean;
}
