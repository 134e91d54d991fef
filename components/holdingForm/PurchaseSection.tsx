import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns, WIDE_COLUMN_WIDTH } from '@/components/ui/Columns';
import { FooterStats } from '@/components/ui/FooterStats';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSegmentedControl } from '@/components/ui/FormSegmentedControl';
import { FormTextField } from '@/components/ui/FormTextField';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import { calculateCost } from '@/domain/cost';
import { needsConvertedCost } from '@/domain/forms/purchaseForm';
import { useFormatter } from '@/hooks/useFormatter';
import { buildOptions } from '@/utils/options';

import { LabelSuggestions } from './LabelSuggestions';
import { PurchaseSpotField } from './PurchaseSpotField';
import type { HoldingSectionProps } from './sectionProps';

const PRICE_BASIS_OPTIONS = buildOptions(['each', 'total'], { each: 'Each', total: 'Total' });

export function PurchaseSection(props: HoldingSectionProps): ReactElement {
  const {
    form: { control, setValue },
    values,
    preview: { purchase, premium },
    context,
  } = props;
  const { currency } = values.purchase;
  const formatter = useFormatter();

  function setHasPurchase(hasPurchase: boolean): void {
    setValue('hasPurchase', hasPurchase, { shouldDirty: true });
  }

  if (!values.hasPurchase) {
    return (
      <Card className="mt-1">
        <LinkRow
          icon={ReceiptText}
          title="Add purchase details"
          subtitle="See your premium and gain"
          onPress={() => setHasPurchase(true)}
        />
      </Card>
    );
  }

  return (
    <>
      <Section
        title="Purchase"
        accessory={
          <Button
            variant="link"
            label="Remove purchase"
            className="-my-2"
            onPress={() => setHasPurchase(false)}
          />
        }
      />
      <Columns minimumWidth={WIDE_COLUMN_WIDTH}>
        <FormDateField control={control} name="purchase.date" label="Date" />
        <SelectField
          label="Currency"
          options={CURRENCY_OPTIONS}
          value={currency}
          onChange={(value) => setValue('purchase.currency', value, { shouldDirty: true })}
        />
      </Columns>
      {values.purchase.date !== null && (
        <Button
          variant="link"
          label="I don't know the date"
          className="-my-3 self-start"
          onPress={() =>
            setValue('purchase.date', null, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="purchase.price"
        label="Price"
        suffix={currency}
        inputMode="decimal"
        accessory={
          <FormSegmentedControl
            control={control}
            name="purchase.priceBasis"
            label="Price is for"
            options={PRICE_BASIS_OPTIONS}
          />
        }
      />
      <Columns>
        <FormTextField
          control={control}
          name="purchase.postage"
          label="Postage"
          placeholder="None"
          suffix={currency}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="purchase.vat"
          label="VAT"
          placeholder="None"
          suffix={currency}
          inputMode="decimal"
        />
      </Columns>
      {needsConvertedCost(values.purchase, context) && (
        <FormTextField
          control={control}
          name="purchase.convertedCost"
          label={`What it all cost in ${context.displayCurrency}`}
          hint={`No exchange rate was recorded for this day. Without this, ${context.displayCurrency} cost totals leave the purchase out.`}
          placeholder="Optional"
          suffix={context.displayCurrency}
          inputMode="decimal"
        />
      )}
      <FormTextField
        control={control}
        name="purchase.dealer"
        label="Dealer"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <LabelSuggestions form={props.form} name="purchase.dealer" />
      <PurchaseSpotField {...props} />
      {purchase && (
        <Card isTinted className="p-3.5">
          <FooterStats
            start={{
              label: 'Cost',
              value: formatter.formatMoney(calculateCost(purchase), currency),
            }}
            end={{ label: 'Premium', value: formatter.formatPremium(premium) }}
          />
        </Card>
      )}
    </>
  );
}
