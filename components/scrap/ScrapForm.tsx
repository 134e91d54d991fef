import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Note } from '@/components/ui/Note';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { calculatePercent } from '@/domain/change';
import { createOptionalAmountField } from '@/domain/forms/fieldSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/hooks/useLedger';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useSaveLedger';
import type { ScrapCalculator } from '@/hooks/useScrapCalculator';
import { useServices } from '@/hooks/useServices';

import { ScrapLineEditor } from './ScrapLineEditor';
import { ScrapResultCard } from './ScrapResultCard';
import { ScrapSpotRow } from './ScrapSpotRow';

export function ScrapForm({ calculator }: { calculator: ScrapCalculator }): ReactElement {
  const { lines, valuation, hasInvalidLine } = calculator;
  const formatter = useFormatter();
  const { requestConfirmation } = useFeedback();
  const offer = createOptionalAmountField(useServices().region).safeParse(calculator.offerText);
  const [saveHoldings, isSaving] = useAsyncAction(calculator.saveHoldings, SAVE_FAILURE_MESSAGE);
  const { currency } = useSettings();
  const offerPercent =
    offer.data === undefined ? null : calculatePercent(offer.data, valuation.meltValue ?? 0);
  const hasPieces = valuation.metals.length > 0;

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the calculator?',
      message: "These items haven't been saved.",
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) calculator.clearLines();
  }

  return (
    <>
      <ScrapResultCard calculator={calculator} offer={offer.data} />
      <RowGroup>
        {lines.map((line, index) => (
          <ScrapLineEditor
            key={line.id}
            line={line}
            lineNumber={index + 1}
            onChange={(changes) => calculator.updateLine(line.id, changes)}
            onRemove={() => calculator.removeLine(line.id)}
          />
        ))}
        <View className="flex-row flex-wrap justify-between px-3.5">
          <Button variant="link" icon={Plus} label="Add item" onPress={calculator.addLine} />
          {hasPieces && <Button variant="link" label="Clear all" onPress={confirmClear} />}
        </View>
      </RowGroup>
      <Note>
        Type a karat or a hallmark such as 375. Leave out plated pieces and filled handles.
      </Note>
      <TextField
        label="Dealer's offer"
        placeholder="Optional"
        suffix={
          offerPercent === null ? currency : `${formatter.formatPercent(offerPercent)} of melt`
        }
        inputMode="decimal"
        value={calculator.offerText}
        onChangeText={calculator.setOfferText}
        error={offer.error?.issues[0].message}
      />
      {hasPieces && (
        <>
          <Section title="Melt per gram">
            <RowGroup>
              {valuation.purities.map(({ label, meltPerGram }) => (
                <DetailRow
                  key={label}
                  label={label}
                  value={formatter.formatUnitPrice(meltPerGram)}
                />
              ))}
            </RowGroup>
          </Section>
          <Section title="Spot used">
            <RowGroup>
              {valuation.metals.map(({ metal }) => (
                <ScrapSpotRow key={metal} metal={metal} calculator={calculator} />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      <Button
        variant="outline"
        label="Save as holding"
        isBusy={isSaving}
        isDisabled={!hasPieces || hasInvalidLine}
        onPress={saveHoldings}
      />
    </>
  );
}
