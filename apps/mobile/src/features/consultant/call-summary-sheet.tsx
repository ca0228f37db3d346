import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { ConsultantOnly } from './consultant-only';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Sheet } from '../../ui/layout/sheet';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { ColorSchemeContext } from '../../ui/theme/theme';
import { SummaryCards } from '../call/summary-cards';
import { isPermanentError, useCall } from '../call/use-call';

/** Opens over the Call screen, and shares its dark theme. */
export function CallSummarySheet(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: call, error } = useCall(id);
  const closeScreen = useCloseScreen();
  const summary = call?.summary ?? null;
  const isActive = call?.status === 'active' && (error === null || !isPermanentError(error));
  return (
    <ConsultantOnly>
      <ColorSchemeContext value="dark">
        <Sheet
          title="Summary"
          icon={FileText}
          tone="feed"
          footer={<Button label={isActive ? 'Back to the call' : 'Done'} onPress={closeScreen} />}
        >
          <Notice
            message={isActive ? 'The call continues while you read.' : 'The call has ended.'}
          />
          {summary !== null && <SummaryCards summary={summary} />}
        </Sheet>
      </ColorSchemeContext>
    </ConsultantOnly>
  );
}
