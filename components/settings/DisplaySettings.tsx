import Banknote from 'lucide-react-native/icons/banknote';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { DISPLAY_UNITS } from '@/constants/units';
import { useSettings } from '@/hooks/useLedger';
import { useSaveSettings } from '@/hooks/useSaveLedger';
import { buildOptions } from '@/utils/options';

const UNIT_OPTIONS = buildOptions(DISPLAY_UNITS, { ozt: 'Troy ounces', g: 'Grams' });

export function DisplaySettings(): ReactElement {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Section title="Display">
      <RowGroup>
        <SelectRow
          icon={Banknote}
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={settings.currency}
          onChange={(currency) => saveSettings({ currency })}
        />
        <SelectRow
          icon={Weight}
          label="Totals in"
          options={UNIT_OPTIONS}
          value={settings.displayUnit}
          onChange={(displayUnit) => saveSettings({ displayUnit })}
        />
        <ToggleRow
          icon={EyeOff}
          title="Stealth mode"
          isOn={settings.stealth}
          onChange={(stealth) => saveSettings({ stealth })}
        />
      </RowGroup>
    </Section>
  );
}
