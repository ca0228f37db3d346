import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { SignOutRow } from './sign-out-row';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { useAccount } from '../account/use-account';
import { LegalRows } from '../subscription/subscription-rows';

/** `children` are further rows for a parent's account. */
export function AccountSection({ children }: { children?: ReactNode }): ReactNode {
  const { profile } = useAccount();
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow
          icon={UserRound}
          title="Your name"
          detail={profile.displayName || 'Not set'}
          onPress={() => router.navigate('/sheets/display-name')}
        />
        {children}
        <LegalRows />
        <SignOutRow />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete account"
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
    </Section>
  );
}
