import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { Table } from '@/domain/import/table';
import { useFormatter } from '@/hooks/useFormatter';
import { createDraft, type ImportFlow } from '@/hooks/useImport';

export function SheetStep({ flow, tables }: { flow: ImportFlow; tables: Table[] }): ReactElement {
  const formatter = useFormatter();
  return (
    <Screen>
      <ScreenTitle title="Which list?" subtitle="Import one now, and come back for any other" />
      <RowGroup>
        {tables.map((table) => (
          <LinkRow
            key={table.name}
            icon={Sheet}
            title={table.name}
            subtitle={formatter.formatCount(table.rows.length, 'row')}
            onPress={() => flow.readDraft(createDraft(table))}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
