import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FilePickerArea } from '@/components/ui/FilePickerArea';
import { LinkRow } from '@/components/ui/LinkRow';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { buildTemplateCsv } from '@/domain/import/template';
import type { ImportFlow } from '@/hooks/useImport';
import { useShareCsv } from '@/hooks/useShareCsv';

export function FileStep({ flow: { task, pickFile } }: { flow: ImportFlow }): ReactElement {
  const shareCsv = useShareCsv();
  return (
    <Screen>
      <ScreenTitle title="Import" subtitle="The file is read on this phone and goes nowhere" />
      {task.errorMessage !== undefined && <Banner tone="loss" message={task.errorMessage} />}
      <FilePickerArea
        icon={FileSpreadsheet}
        title="Choose a spreadsheet"
        message="CSV, TSV or .xlsx, up to 10 MB"
        onPress={pickFile}
      />
      <Note>
        Your own columns can be in any order. Exports from StakTrakr, Numista, TroyStack and Cupel
        are recognised. You review everything before it is added.
      </Note>
      <Card>
        <LinkRow
          icon={Share}
          title="Share a blank template"
          subtitle="To fill in on a computer"
          onPress={() => shareCsv('cupel-template.csv', buildTemplateCsv)}
        />
      </Card>
    </Screen>
  );
}
