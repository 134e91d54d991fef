import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Note } from './Note';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressCardProps {
  title: string;
  message: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressCard({
  title,
  message,
  fraction,
  onCancel,
}: ProgressCardProps): ReactElement {
  return (
    <Card className="gap-3 p-5">
      <View className="flex-row justify-between gap-3">
        <Text className="shrink">{title}</Text>
        <Text isTabular>{Math.round(fraction * 100)}%</Text>
      </View>
      <ProgressBar fraction={fraction} label={title} />
      <Note>{message}</Note>
      <Button variant="outline" label="Cancel" onPress={onCancel} />
    </Card>
  );
}
