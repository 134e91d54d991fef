import { createContext, use, useMemo } from 'react';

import { createFormatter, type Formatter } from '@/utils/formatter';

import { useSettings } from './useLedger';
import { useServices } from './useServices';

/** True inside a subtree that the user has revealed while stealth mode stays on. */
export const RevealContext = createContext(false);

function useFormatterWithMask(isMasked: boolean): Formatter {
  const { locale } = useServices().region;
  const { currency, displayUnit } = useSettings();
  return useMemo(
    () => createFormatter({ locale, currency, displayUnit, isMasked }),
    [locale, currency, displayUnit, isMasked],
  );
}

/** Formats the user's own figures and labels. Its output is masked in stealth mode. */
export function useFormatter(): Formatter {
  const isRevealed = use(RevealContext);
  return useFormatterWithMask(useSettings().stealth && !isRevealed);
}

/** Never masks. For spot prices, catalogue specifications and a document that the user prints. */
export function useUnmaskedFormatter(): Formatter {
  return useFormatterWithMask(false);
}
