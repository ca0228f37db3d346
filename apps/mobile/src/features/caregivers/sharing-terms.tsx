import Baby from 'lucide-react-native/icons/baby';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../ui/layout/list';

/** Says what an invitation shares. The owner and the invitee see the same words. */
export function SharingTerms(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={Baby}
        tone="diaper"
        title="Babies and their entries"
        detail="You both see, add and edit them."
      />
      <ListRow
        icon={Timer}
        tone="feed"
        title="Feed and sleep timers"
        detail="Start on one phone, stop on the other."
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
