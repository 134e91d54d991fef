import { groups } from 'd3-array';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Metal } from '@/constants/metals';
import { searchCatalogue } from '@/domain/catalogue';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import type { CatalogueItem } from '@/types/catalogue';
import { joinDetails } from '@/utils/text';

function CatalogueRow({
  item,
  onPress,
}: {
  item: CatalogueItem;
  onPress: () => void;
}): ReactElement {
  const formatter = useUnmaskedFormatter();
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails([
        formatter.formatEnteredWeight(item.grossGrams, 'g'),
        formatter.formatFineness(item.fineness),
        item.years,
      ])}
      leading={<PieceIcon metal={item.metal} form={item.form} />}
      trailing={
        <>
          <Text isTabular>{formatter.formatWeight(item.fineGrams, 'g')}</Text>
          <Note>fine</Note>
        </>
      }
      onPress={onPress}
    />
  );
}

interface CatalogueListProps {
  query: string;
  metal: Metal | null;
  onPick: (item: CatalogueItem) => void;
  onEnterManually: () => void;
}

export function CatalogueList({
  query,
  metal,
  onPick,
  onEnterManually,
}: CatalogueListProps): ReactElement {
  const rows = groups(searchCatalogue(query, metal), ({ series }) => series).flatMap(([, items]) =>
    items.map((item, index) => ({ item, index, rowCount: items.length })),
  );
  return (
    <VirtualList
      data={rows}
      scrollResetKey={`${metal} ${query}`}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item, index, rowCount } }) => (
        <>
          {index === 0 && (
            <View className="py-2">
              <Section title={item.series} />
            </View>
          )}
          <RowGroupItem index={index} rowCount={rowCount}>
            <CatalogueRow item={item} onPress={() => onPick(item)} />
          </RowGroupItem>
        </>
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="Not in the catalogue"
          message="Try fewer words, or enter the piece's weight and fineness yourself."
        >
          <Button variant="outline" label="Enter it by hand" onPress={onEnterManually} />
        </EmptyState>
      }
    />
  );
}
