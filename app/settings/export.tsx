import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { buildDisposalsCsv } from '@/domain/export/disposalsCsv';
import { buildHoldingsCsv } from '@/domain/export/holdingsCsv';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger, usePositions } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useNow';
import { useSaveSettings } from '@/hooks/useSaveLedger';
import { useShareCsv } from '@/hooks/useShareCsv';

const CSV_BUILDERS = { holdings: buildHoldingsCsv, disposals: buildDisposalsCsv };

export default function ExportRoute(): ReactElement {
  const { formatCount } = useFormatter();
  const ledger = useLedger();
  const positions = usePositions();
  const today = useToday();
  const saveSettings = useSaveSettings();

  const shareCsv = useShareCsv();

  function exportFile(name: keyof typeof CSV_BUILDERS): Promise<void> {
    return shareCsv(`cupel-${name}-${today}.csv`, () => CSV_BUILDERS[name](positions, ledger));
  }

  return (
    <Screen>
      <ScreenTitle title="Export CSV" subtitle="Opens in Excel, Numbers and Google Sheets" />
      <Banner message="A CSV is not encrypted. Anyone who has the file can read it." />
      <Card>
        <ToggleRow
          icon={MapPin}
          title="Include locations"
          subtitle="Adds where each holding is kept"
          isOn={ledger.settings.csvIncludeLocations}
          onChange={(csvIncludeLocations) => saveSettings({ csvIncludeLocations })}
        />
      </Card>
      <Section title="Share a file">
        <RowGroup>
          <LinkRow
            icon={Layers}
            title="Holdings and purchases"
            subtitle={formatCount(ledger.holdings.length, 'row')}
            onPress={() => exportFile('holdings')}
          />
          <LinkRow
            icon={ReceiptText}
            title="Disposal log"
            subtitle={formatCount(ledger.disposals.length, 'row')}
            onPress={() => exportFile('disposals')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
