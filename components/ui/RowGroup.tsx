import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card with a divider between its rows. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-border' : 'border-border'}>
            {row}
          </View>
        ))}
    </Card>
  );
}
