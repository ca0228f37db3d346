import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/controls/button';
import { Row } from '../../ui/layout/stacks';

/** Keeps signing out and deleting the account within reach before there is a baby. */
export function OnboardingHeader({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Row>
      <Row flex={1} gap={12}>
        {children}
      </Row>
      <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/account')} />
    </Row>
  );
}
