import type { ReactNode } from 'react';

import { AccountSection } from './account-section';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { ThemeSection } from '../appearance/theme-section';

/** Settings for an account without a baby: a consultant's, or a new parent's. */
export function AccountScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ThemeSection />
      <AccountSection />
    </Screen>
  );
}
