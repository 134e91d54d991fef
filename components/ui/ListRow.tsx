import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { bindUnitsToNumbers } from '@/utils/text';

import { Icon } from './Icon';
import { Note } from './Note';
import { Text, type TextTone } from './Text';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {/* A wide trailing figure wraps below the title, so that it is never clipped. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="min-w-0 shrink grow basis-[40%]">
          <Text tone={titleTone} numberOfLines={3}>
            {bindUnitsToNumbers(title)}
          </Text>
          {subtitle ? <Note numberOfLines={4}>{subtitle}</Note> : null}
        </View>
        {trailing ? <View className="ml-auto shrink items-end gap-0.5">{trailing}</View> : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={ROW_CLASS_NAME}>
      {content}
    </View>
  );
}
