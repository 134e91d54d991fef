import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Note } from './Note';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';

interface FilePickerAreaProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

export function FilePickerArea({
  icon,
  title,
  message,
  onPress,
}: FilePickerAreaProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => onPress()}
      className="items-center gap-1 rounded-card border-2 border-dashed border-accent bg-tinted px-5 py-8 active:opacity-70"
    >
      <RoundIcon icon={icon} tone="accent" size={56} />
      <Text className="mt-2 text-center">{title}</Text>
      <Note className="text-center">{message}</Note>
    </Pressable>
  );
}
