import {
  WARNING_SIGNS,
  type WarningSignGroup,
  type WarningSignSection,
} from '@baby-tracker/domain';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListItem } from './list-item';
import { SourceList } from './source-links';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Notice } from '../../ui/feedback/notice';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme/theme';

const URGENCY_APPEARANCES = {
  emergency: { tone: 'danger', icon: Siren },
  today: { tone: 'bottle', icon: Stethoscope },
} as const;

const SUBJECT_OPTIONS = WARNING_SIGNS.sections.map(({ subject, title }) => ({
  value: subject,
  label: title,
}));

function SignGroupCard({ urgency, title, action, signs }: WarningSignGroup): ReactNode {
  const { tone, icon } = URGENCY_APPEARANCES[urgency];
  const { tint } = useToneColors(tone);
  return (
    <Card gap={0} style={styles.card}>
      <Column gap={8} style={[styles.part, { backgroundColor: tint }]}>
        <Row>
          <Icon glyph={icon} color={tone} />
          <Text variant="heading" role="heading" color={tone}>
            {title}
          </Text>
        </Row>
        <Text>{action}</Text>
      </Column>
      <Column role="list" gap={12} style={styles.part}>
        {signs.map((sign) => (
          <ListItem key={sign} tone={tone} textVariant="body">
            <Text>{sign}</Text>
          </ListItem>
        ))}
      </Column>
    </Card>
  );
}

export function WarningSignsScreen(): ReactNode {
  const { introduction, sections, note, sources } = WARNING_SIGNS;
  const [subject, setSubject] = useState<WarningSignSection['subject']>('baby');
  const groups = sections.find((section) => section.subject === subject)?.groups;
  return (
    <Screen header={<StackHeader title="Warning signs" />}>
      <Text color="textMuted">{introduction}</Text>
      <SegmentedControl
        label="Whose signs"
        options={SUBJECT_OPTIONS}
        value={subject}
        onChange={setSubject}
      />
      {groups?.map((group) => (
        <SignGroupCard key={group.urgency} {...group} />
      ))}
      <Notice message={note} />
      <SourceList sources={sources} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  part: { padding: 16 },
});
