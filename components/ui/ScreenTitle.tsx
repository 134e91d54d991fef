import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Note } from './Note';
import { Text } from './Text';

interface ScreenTitleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A longer title, such as a holding's name, takes a smaller size. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function ScreenTitle({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: ScreenTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      {leading}
      <View className="flex-1">
        <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'}>
          {title}
        </Text>
        {subtitle ? <Note>{subtitle}</Note> : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}
