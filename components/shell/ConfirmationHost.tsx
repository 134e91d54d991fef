import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';

export function ConfirmationHost(): ReactElement | null {
  const { confirmation, answerConfirmation } = useStore(useStores().feedback);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Overlay className="justify-center px-gutter pb-10" onClose={() => answerConfirmation(false)}>
      <View
        role="alertdialog"
        aria-label={title}
        className="shrink gap-5 rounded-card border border-border bg-card p-5"
      >
        <ScrollView contentContainerClassName="gap-2">
          <Text role="heading" variant="figure">
            {title}
          </Text>
          <Text variant="paragraph" tone="muted">
            {message}
          </Text>
        </ScrollView>
        <Columns>
          <Button variant="outline" label={cancelLabel} onPress={() => answerConfirmation(false)} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </Columns>
      </View>
    </Overlay>
  );
}
