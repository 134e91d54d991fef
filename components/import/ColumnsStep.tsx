import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { remapColumn } from '@/domain/import/columns';
import { MAPPABLE_FIELD_NAMES, MAPPABLE_FIELDS, type MappableField } from '@/domain/import/fields';
import { useFormatter } from '@/hooks/useFormatter';

import type { ImportStepProps } from './stepProps';

const FIELD_OPTIONS = [
  { value: null, label: "Don't import" },
  ...MAPPABLE_FIELD_NAMES.map((value) => ({ value, label: MAPPABLE_FIELDS[value].label })),
];

export function ColumnsStep({ flow, draft, proposal }: ImportStepProps): ReactElement {
  const { columns, rows } = draft.table;
  const formatter = useFormatter();
  const [mapping, setMapping] = useState(proposal.mapping);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const titles = columns.map(({ header }, index) => header || `Column ${index + 1}`);

  function getField(columnIndex: number): MappableField | null {
    return MAPPABLE_FIELD_NAMES.find((field) => mapping[field] === columnIndex) ?? null;
  }

  return (
    <Screen
      footer={<Button label="Continue" onPress={() => flow.readDraft({ ...draft, mapping })} />}
    >
      <ScreenTitle title="Columns" subtitle="Tap a column to change what it is read as" />
      <RowGroup>
        {titles.map((title, index) => {
          const example = rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index];
          const field = getField(index);
          const unlistedUse = Object.values(mapping).includes(index) ? 'Imported' : 'Not imported';
          return (
            example !== undefined && (
              <ListRow
                key={index}
                title={title}
                subtitle={formatter.formatPrivateText(String(example))}
                trailing={
                  field ? (
                    <Badge tone="onAccent" label={MAPPABLE_FIELDS[field].label} />
                  ) : (
                    <Note>{unlistedUse}</Note>
                  )
                }
                hasChevron
                onPress={() => setOpenIndex(index)}
              />
            )
          );
        })}
      </RowGroup>
      {openIndex !== null && (
        <OptionSheet
          label={titles[openIndex]}
          options={FIELD_OPTIONS}
          value={getField(openIndex)}
          onChange={(field) => setMapping(remapColumn(mapping, openIndex, field))}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}
