import Baby from 'lucide-react-native/icons/baby';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../ui/layout/list';

/** Says what an invitation shares. The owner and the invitee see the same words. */
export function SharingTerms(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={Baby}
        tone="diaper"
        title="Shared"
        detail="The babies, their entries and their timers. You can both add and edit them."
      />
      <ListRow
        icon={Lock}
        tone="pump"
        title="Never shared"
        detail="Pumping, calls, subscription and account."
      />
    </ListGroup>
  );
}
