import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface RowGroupItemProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's slice of a `RowGroup` card, for a virtualised list. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactElement {
  const topClassName = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClassName = index === rowCount - 1 ? 'rounded-b-card' : '';
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-card ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}
