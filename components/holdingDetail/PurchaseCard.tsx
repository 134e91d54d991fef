import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { calculateCost, calculateHeldCost, convertCost } from '@/domain/cost';
import type { Position } from '@/domain/positions';
import { calculatePremium } from '@/domain/premium';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { formatDate } from '@/utils/dates';

export function PurchaseCard({
  position,
  onEdit,
}: {
  position: Position;
  onEdit: () => void;
}): ReactElement {
  const { holding, purchase, status } = position;
  const { snapshots, settings } = useLedger();
  const formatter = useFormatter();
  if (!purchase) {
    return (
      <Section title="Purchase">
        <Card>
          <LinkRow
            icon={ReceiptText}
            title="No purchase recorded"
            subtitle="Add what you paid to see the premium"
            onPress={onEdit}
          />
        </Card>
      </Section>
    );
  }

  const { currency } = purchase;
  const premium = calculatePremium(holding, purchase);
  const convertedCost = convertCost(purchase, settings.currency, snapshots);
  return (
    <Section
      title={
        status === 'held'
          ? 'Purchase'
          : `Purchase of ${formatter.formatCount(holding.quantity, 'piece')}`
      }
    >
      <RowGroup>
        <DetailRow label="Date" value={purchase.date ? formatDate(purchase.date) : 'Unknown'} />
        {purchase.dealer !== undefined && (
          <DetailRow label="Dealer" value={formatter.formatPrivateText(purchase.dealer)} />
        )}
        <DetailRow
          label="Price, postage and VAT"
          value={formatter.formatMoney(calculateCost(purchase), currency)}
        />
        {currency !== settings.currency && (
          <DetailRow
            label={`Cost in ${settings.currency}`}
            value={
              convertedCost === null ? 'No rate for that day' : formatter.formatMoney(convertedCost)
            }
          />
        )}
        {premium && (
          <DetailRow
            label={purchase.spotSource === 'manual' ? 'Melt at your spot price' : 'Melt on the day'}
            value={formatter.formatMoney(premium.meltAtPurchase, currency)}
          />
        )}
        <DetailRow label="Premium paid" value={formatter.formatPremium(premium)} />
        {status === 'partlyDisposed' && (
          <DetailRow
            label="Cost of those still held"
            value={formatter.formatMoney(
              calculateHeldCost(position, currency, snapshots),
              currency,
            )}
          />
        )}
        {!premium && (
          <LinkRow
            icon={CircleQuestionMark}
            title="Add the spot price on the day"
            onPress={onEdit}
          />
        )}
      </RowGroup>
    </Section>
  );
}
