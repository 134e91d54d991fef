import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Two such columns stack on a screen 320 wide. */
export const WIDE_COLUMN_WIDTH = 150;

interface ColumnsProps extends PropsWithChildren {
  /** The least width of a column at the default text size. */
  minimumWidth?: number;
}

/**
 * Lays out `children` in equal columns, which stack when the width or the text size requires it.
 */
export function Columns({ minimumWidth = 132, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="min-w-0 shrink grow" style={{ flexBasis: minimumWidth * fontScale }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
