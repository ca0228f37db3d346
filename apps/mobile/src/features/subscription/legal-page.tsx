import type { ReactNode } from 'react';

import { IconBadge, type Glyph } from '../../ui/icon';
import { Card, HeroCard } from '../../ui/layout/card';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme/theme';

export interface LegalSection {
  icon: Glyph;
  tone: Tone;
  title: string;
  paragraphs: string[];
}

interface LegalPageProps {
  title: string;
  tone: Tone;
  headline: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalPage({ title, tone, headline, summary, sections }: LegalPageProps): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />}>
      <HeroCard tone={tone}>
        <Text variant="title">{headline}</Text>
        <Text>{summary}</Text>
      </HeroCard>
      {sections.map((section) => (
        <Card key={section.title}>
          <Row wraps gap={12}>
            <IconBadge glyph={section.icon} tone={section.tone} size={36} />
            <Text variant="heading" role="heading">
              {section.title}
            </Text>
          </Row>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="textMuted">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
