import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/shell/MissingScreen';

export default function NotFoundRoute(): ReactElement {
  return <MissingScreen subject="page" />;
}
