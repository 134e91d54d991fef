import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CatalogueList } from '@/components/catalogue/CatalogueList';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SearchField } from '@/components/ui/SearchField';
import { METAL_OPTIONS, type Metal } from '@/constants/metals';
import { useStores } from '@/hooks/useStores';
import type { CatalogueItem } from '@/types/catalogue';

const METAL_FILTER_OPTIONS = [{ value: null, label: 'All' }, ...METAL_OPTIONS];

export default function CatalogueRoute(): ReactElement {
  const { navigation } = useStores();
  const [query, setQuery] = useState('');
  const [metal, setMetal] = useState<Metal | null>(null);
  const isClosingRef = useRef(false);
  useEffect(() => () => navigation.setState({ onCataloguePick: null }), [navigation]);

  /** Returns to the form that opened the catalogue, or opens a new one after a deep link. */
  function returnToForm(item?: CatalogueItem): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    const { onCataloguePick } = navigation.getState();
    if (!onCataloguePick) {
      return router.replace({ pathname: '/holdings/new', params: { catalogueId: item?.id } });
    }
    if (item) onCataloguePick(item);
    router.back();
  }

  return (
    <ScreenFrame>
      <View className="gap-3 px-gutter pb-2">
        <ScreenTitle title="Catalogue" />
        <SearchField
          label="Search the catalogue"
          placeholder="Search coins and bars"
          value={query}
          onChange={setQuery}
        />
        <ChipRow>
          <ChipOptions options={METAL_FILTER_OPTIONS} selectedValues={[metal]} onPress={setMetal} />
        </ChipRow>
      </View>
      <CatalogueList
        query={query}
        metal={metal}
        onPick={returnToForm}
        onEnterManually={returnToForm}
      />
    </ScreenFrame>
  );
}
