import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { applyCatalogueItem } from '@/domain/forms/holdingFormValues';
import { useStores } from '@/hooks/useStores';
import type { CatalogueItem } from '@/types/catalogue';

import type { HoldingSectionProps } from './sectionProps';

export function CatalogueLink({
  form,
  values,
  preview: { linkedItem },
  context,
}: HoldingSectionProps): ReactElement {
  const { navigation } = useStores();

  function fillFromItem(item: CatalogueItem): void {
    form.reset(applyCatalogueItem(form.getValues(), item, context.region), {
      keepDefaultValues: true,
    });
  }

  function openCatalogue(): void {
    navigation.setState({ onCataloguePick: fillFromItem });
    router.navigate('/catalogue');
  }

  const unlinkedSubtitle = values.catalogueId
    ? 'Now using your own figures'
    : 'Fills in weight and fineness';
  return (
    <Card isTinted className="py-1">
      <ListRow
        title={linkedItem ? 'From the catalogue' : 'Choose from the catalogue'}
        subtitle={linkedItem ? `${linkedItem.name} · ${linkedItem.specSource}` : unlinkedSubtitle}
        leading={
          linkedItem ? (
            <PieceIcon metal={linkedItem.metal} form={linkedItem.form} size={40} />
          ) : (
            <RoundIcon icon={BookOpen} tone="accent" size={40} />
          )
        }
        hasChevron
        onPress={openCatalogue}
      />
    </Card>
  );
}
