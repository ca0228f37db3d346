import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/controls/button';
import { TabHeader } from '../../ui/layout/headers';

/** Keeps signing out and deleting the account within reach before there is a baby. */
export function OnboardingHeader({ title }: { title: string }): ReactNode {
  return (
    <TabHeader title={title}>
      <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/account')} />
    </TabHeader>
  );
}
