import type { ReactNode } from 'react';

import { Card } from '../../ui/layout/card';
import { Text } from '../../ui/text';

export function SummaryCard({ summary }: { summary: string | null }): ReactNode {
  return (
    summary !== null && (
      <Card>
        <Text selectable>{summary}</Text>
      </Card>
    )
  );
}
