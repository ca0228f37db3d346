import type { ReactNode } from 'react';

import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';

function SummaryParagraph({ paragraph }: { paragraph: string }): ReactNode {
  const [heading, ...lines] = paragraph.split('\n');
  return (
    <Column gap={4}>
      <Text variant="label">{heading}</Text>
      {lines.length > 0 && (
        <Text selectable color="textMuted">
          {lines.join('\n')}
        </Text>
      )}
    </Column>
  );
}

export function SummaryCard({ summary }: { summary: string }): ReactNode {
  return (
    <Card gap={16}>
      {summary.split('\n\n').map((paragraph) => (
        <SummaryParagraph key={paragraph} paragraph={paragraph} />
      ))}
    </Card>
  );
}
