import type { DiaperCounts } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { DiaperIcon } from '../../ui/art/activity-icons';
import { StatCard } from '../../ui/layout/card';
import { openEntryForm } from '../entries/entry-kinds';

export function DiaperCard({ counts }: { counts: DiaperCounts }): ReactNode {
  return (
    <StatCard
      icon={DiaperIcon}
      tone="diaper"
      label="Diapers"
      value={`${counts.diaperCount} today`}
      detail={`${counts.wetCount} wet · ${counts.dirtyCount} dirty`}
      onPress={() => openEntryForm('diaper')}
    />
  );
}
