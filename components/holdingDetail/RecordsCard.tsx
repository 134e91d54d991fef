import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Holding } from '@/types/holding';

export function RecordsCard({ holding }: { holding: Holding }): ReactElement | null {
  const formatter = useFormatter();
  const textsByLabel = {
    Location: holding.location,
    'Serial number': holding.serialNumber,
    Notes: holding.notes,
  };
  const rows = Object.entries(textsByLabel).flatMap(([label, text]) =>
    text === undefined ? [] : { label, text },
  );
  if (rows.length === 0) return null;
  return (
    <Section title="For your records">
      <RowGroup>
        {rows.map(({ label, text }) => (
          <View key={label} accessible className="px-3.5 py-2.5">
            <Note>{label}</Note>
            <Text variant="paragraph">{formatter.formatPrivateText(text)}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}
