import type { z } from 'zod';

import { BRITISH_REGION } from '@/dev/regions';
import type { FormContext } from '@/domain/forms/formContext';

export const FORM_CONTEXT: FormContext = {
  region: BRITISH_REGION,
  today: '2027-01-08',
  displayCurrency: 'GBP',
  snapshots: [],
  isStealth: false,
};

export function getErrorPaths(result: z.ZodSafeParseResult<unknown>) {
  return result.error?.issues.map(({ path }) => path.join('.'));
}
