import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { navigateToPortfolio } from '@/hooks/navigation';

/** Displayed for a link to a record or a route that does not exist. */
export function MissingScreen({
  subject,
}: {
  subject: 'holding' | 'disposal' | 'page';
}): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={`This ${subject} isn't here`}
        message={
          subject === 'page'
            ? "That link doesn't lead anywhere in Cupel."
            : 'It may have been deleted, or replaced by a restore.'
        }
      >
        <Button label="Go to Portfolio" onPress={navigateToPortfolio} />
      </EmptyState>
    </Screen>
  );
}
