import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { SwitchRow } from '../../ui/controls/switch-row';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { useBabies } from '../babies/babies-provider';

export function SummaryOption({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const { activeBaby } = useBabies();
  return (
    <ListGroup>
      <SwitchRow
        icon={ClipboardList}
        tone="pump"
        title="Attach a summary"
        detail={`${activeBaby.payload.name}’s last 3 days`}
        isOn={isOn}
        onChange={onChange}
      />
      {isOn && (
        <ListRow
          icon={Eye}
          title="Preview the summary"
          onPress={() => router.navigate('/sheets/summary-preview')}
        />
      )}
    </ListGroup>
  );
}
