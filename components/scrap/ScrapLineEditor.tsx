import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { Columns } from '@/components/ui/Columns';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Note } from '@/components/ui/Note';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { METAL_LABELS, METAL_OPTIONS, type Metal } from '@/constants/metals';
import { calculateFineGrams } from '@/domain/fineWeight';
import type { ScrapLineValues } from '@/domain/forms/scrapForm';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScrapLine } from '@/hooks/useScrapCalculator';
import { buildOptions } from '@/utils/options';

/** The first purity of each metal is its default. */
const COMMON_PURITIES: Record<Metal, string[]> = {
  gold: ['9', '14', '18', '22', '24', '10'],
  silver: ['925', '800', '835', '900', '958', '999'],
  platinum: ['950', '900', '850', '999'],
  palladium: ['950', '500', '999'],
};
const MIN_COLUMN_WIDTH = 64;

interface ScrapLineEditorProps {
  line: ScrapLine;
  lineNumber: number;
  onChange: (changes: Partial<ScrapLineValues>) => void;
  onRemove: () => void;
}

export function ScrapLineEditor({
  line: { values, piece, error },
  lineNumber,
  onChange,
  onRemove,
}: ScrapLineEditorProps): ReactElement {
  const formatter = useFormatter();
  const [isMetalSheetOpen, setIsMetalSheetOpen] = useState(false);
  const fields = [
    { name: 'purity', label: values.metal === 'gold' ? 'Karat' : 'Hallmark' },
    { name: 'grossWeight', label: 'Gross g' },
    { name: 'stoneGrams', label: 'Stones g' },
  ] as const;

  return (
    <View className="gap-1 px-3.5 pb-3.5 pt-2">
      <View className="-mr-3 flex-row items-center">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5"
        >
          <Chip
            icon={ChevronDown}
            label={METAL_LABELS[values.metal]}
            accessibilityLabel={`Metal, item ${lineNumber}: ${METAL_LABELS[values.metal]}`}
            onPress={() => setIsMetalSheetOpen(true)}
          />
          <ChipOptions
            options={buildOptions(COMMON_PURITIES[values.metal])}
            selectedValues={[values.purity]}
            onPress={(purity) => onChange({ purity })}
          />
        </ScrollView>
        <IconButton icon={X} tone="plain" label={`Remove item ${lineNumber}`} onPress={onRemove} />
      </View>
      <Columns minimumWidth={MIN_COLUMN_WIDTH}>
        {fields.map(({ name, label }) => (
          <Field key={name} label={label}>
            <Input
              label={`${label}, item ${lineNumber}`}
              inputMode="decimal"
              selectTextOnFocus
              value={values[name]}
              onChangeText={(text) => onChange({ [name]: text })}
              error={error?.fieldName === name ? error.message : undefined}
            />
          </Field>
        ))}
        <View
          accessible
          className="grow flex-row flex-wrap content-end items-baseline justify-end gap-x-1.5 pb-1"
        >
          <Text isTabular>
            {formatter.formatWeight(piece && calculateFineGrams(piece, 1), 'g')}
          </Text>
          <Note>fine</Note>
        </View>
      </Columns>
      {error && (
        <Note role="alert" tone="loss">
          {error.message}
        </Note>
      )}
      {isMetalSheetOpen && (
        <OptionSheet
          label="Metal"
          options={METAL_OPTIONS}
          value={values.metal}
          onChange={(metal) => onChange({ metal, purity: COMMON_PURITIES[metal][0] })}
          onClose={() => setIsMetalSheetOpen(false)}
        />
      )}
    </View>
  );
}
