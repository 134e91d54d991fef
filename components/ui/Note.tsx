import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

/** Small muted text: a subtitle, a hint or a footnote. */
export function Note(props: TextProps): ReactElement {
  return <Text variant="secondary" tone="muted" {...props} />;
}
