import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useCallSummary } from './use-call-summary';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Card } from '../../ui/layout/card';
import { Sheet } from '../../ui/layout/sheet';
import { Column } from '../../ui/layout/stacks';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { Text } from '../../ui/text';

function SummaryParagraph({ paragraph }: { paragraph: string }): ReactNode {
  const [heading, ...lines] = paragraph.split('\n');
  return (
    <Column gap={4}>
      <Text variant="label">{heading}</Text>
      {lines.length > 0 && <Text color="textMuted">{lines.join('\n')}</Text>}
    </Column>
  );
}

export function SummarySheet(): ReactNode {
  const closeScreen = useCloseScreen();
  const paragraphs = useCallSummary()?.split('\n\n');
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
      <Card gap={16}>
        {paragraphs?.map((paragraph) => (
          <SummaryParagraph key={paragraph} paragraph={paragraph} />
        ))}
      </Card>
    </Sheet>
  );
}
