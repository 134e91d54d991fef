import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

import type { FormContext } from '@/domain/forms/formContext';

import { useLedger } from './useLedger';
import { useToday } from './useNow';
import { useServices } from './useServices';

export function useFormRules(): FormContext {
  const { region } = useServices();
  const { snapshots, settings } = useLedger();
  const today = useToday();
  return useMemo(
    () => ({
      region,
      today,
      displayCurrency: settings.currency,
      snapshots,
      isStealth: settings.stealth,
    }),
    [region, today, settings, snapshots],
  );
}

/** Returns a resolver for a form whose schema depends on its current values. */
export function createResolver<Values extends FieldValues, Output>(
  createSchema: (values: Values) => z.ZodType<Output>,
): Resolver<Values, unknown, Output> {
  return (values, context, options) =>
    zodResolver(createSchema(values) as z.ZodType<Output, Values>)(values, context, options);
}
