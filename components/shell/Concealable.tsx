import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** While `isConcealed`, `children` keep their state but cannot be seen, touched or read aloud. */
export function Concealable({
  isConcealed,
  children,
}: PropsWithChildren<{ isConcealed: boolean }>): ReactElement {
  // Nothing mounts until it is first revealed, so a deep link renders no screen behind the lock.
  const [hasBeenRevealed, setHasBeenRevealed] = useState(false);
  if (!isConcealed && !hasBeenRevealed) setHasBeenRevealed(true);

  return (
    <View
      aria-hidden={isConcealed}
      collapsable={false}
      className="absolute inset-0"
      style={{ opacity: isConcealed ? 0 : 1, pointerEvents: isConcealed ? 'none' : 'auto' }}
    >
      {hasBeenRevealed && children}
    </View>
  );
}
