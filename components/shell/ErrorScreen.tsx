import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Omits `error`, whose message can contain the user's figures. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-background px-gutter">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Cupel couldn't show this screen. Everything you saved is still on this phone."
      >
        <Button label="Retry" onPress={retry} />
      </EmptyState>
    </View>
  );
}
