import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { PRIVACY_POLICY } from '@/constants/privacyPolicy';

export default function PrivacyRoute(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Privacy policy" subtitle="What you own stays on this phone" />
      {PRIVACY_POLICY.map(({ title, text }) => (
        <Card key={title} className="gap-1 p-4">
          <Text role="heading">{title}</Text>
          <Text variant="paragraph" tone="muted">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
