import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { Text } from '@/components/ui/Text';

export function EmptyLedgerCard(): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-tinted px-6 pb-4 pt-10">
      <View className="mb-3 flex-row items-center justify-center gap-1">
        <PieceIcon metal="silver" form="bar" size={64} />
        <PieceIcon metal="gold" size={92} />
        <PieceIcon metal="gold" form="jewellery" size={64} />
      </View>
      <Text role="heading" variant="figure" className="text-center">
        Nothing in your ledger yet
      </Text>
      <Text variant="paragraph" tone="muted" className="text-center">
        Add a coin, a bar or a piece of jewellery to see what its metal is worth today.
      </Text>
      <Button
        label="Add your first piece"
        className="mt-3"
        onPress={() => router.navigate('/holdings/new')}
      />
      <View className="flex-row flex-wrap justify-around gap-x-4">
        <Button
          variant="link"
          label="Import a spreadsheet"
          onPress={() => router.navigate('/settings/import')}
        />
        <Button
          variant="link"
          label="Restore a backup"
          onPress={() => router.navigate('/settings/restore')}
        />
      </View>
    </View>
  );
}
