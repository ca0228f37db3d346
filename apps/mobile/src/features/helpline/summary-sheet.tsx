import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useCallSummary } from './use-call-summary';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Sheet } from '../../ui/layout/sheet';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { SummaryCards } from '../call/summary-cards';

export function SummarySheet(): ReactNode {
  const closeScreen = useCloseScreen();
  const summary = useCallSummary();
  return (
    <Sheet
      title="3-day summary"
      icon={ClipboardList}
      tone="pump"
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <Notice
        icon={Lock}
        tone="diaper"
        message="If you attach this, only the consultant who takes your call can read it. The rest of your log stays private."
      />
      {summary !== null && <SummaryCards summary={summary} />}
    </Sheet>
  );
}
