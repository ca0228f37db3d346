import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../ui/layout/list';

export function HelplineLinks(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon={NotebookText}
        tone="diaper"
        title="Your calls"
        detail="Care plans from your consultants"
        onPress={() => router.navigate('/your-calls')}
      />
      <ListRow
        icon={Stethoscope}
        tone="growth"
        title="Warning signs"
        detail="When to call a doctor instead"
        onPress={() => router.navigate('/warning-signs')}
      />
    </ListGroup>
  );
}
