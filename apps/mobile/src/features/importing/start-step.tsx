import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { LAST_IMPORT, type LastImport } from './last-import';
import { useCurrentMinute } from '../../services/use-clock';
import { Sticker } from '../../ui/art/sticker';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { HeroCard } from '../../ui/layout/card';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow, Section, type ListRowProps } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useLocalValue } from '../account/use-local-value';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

const SUPPORTED_APPS: ListRowProps[] = [
  { title: 'Huckleberry', detail: 'Its CSV export', tone: 'pump' },
  { title: 'Nara Baby', detail: 'Its CSV export', tone: 'bottle' },
  { title: 'Baby Tracker', detail: 'All its CSV files together, or their zip', tone: 'diaper' },
  { title: 'This app', detail: 'A CSV file from Share', tone: 'feed' },
];

function LastImportRow({
  lastImport,
  onUndo,
}: {
  lastImport: LastImport;
  onUndo: PressHandler;
}): ReactNode {
  const formatter = useFormatter();
  const timeText = formatter.formatRelativeTime(lastImport.importedAt, useCurrentMinute());
  return (
    <ListGroup>
      <ListRow
        title="Last import"
        detail={`${formatEntryCount(lastImport.entryCount, formatter)} · ${timeText}`}
        trailing={
          <Button
            label="Undo"
            accessibilityLabel="Undo import"
            variant="tinted"
            size="minimum"
            onPress={onUndo}
          />
        }
      />
    </ListGroup>
  );
}

interface StartStepProps {
  onPickFiles: PressHandler;
  onUndo: PressHandler;
}

export function StartStep({ onPickFiles, onUndo }: StartStepProps): ReactNode {
  const [lastImport] = useLocalValue(LAST_IMPORT);
  return (
    <Screen
      header={<StackHeader title="Import" />}
      footer={
        <>
          <Text variant="caption" color="textMuted" align="center">
            You’ll see a preview before anything is saved.
          </Text>
          <Button label="Choose files" icon={FolderOpen} onPress={onPickFiles} />
        </>
      }
    >
      <HeroCard tone="sleep">
        <Row justify="space-between" align="flex-start">
          <Text variant="title" role="heading">
            Bring your history with you
          </Text>
          <Sticker name="whale" size={76} />
        </Row>
        <Text color="textMuted">
          Export your entries from your old app, save the file on this phone, and choose it here.
        </Text>
      </HeroCard>
      {lastImport && <LastImportRow lastImport={lastImport} onUndo={onUndo} />}
      <Section title="Works with">
        <ListGroup>
          {SUPPORTED_APPS.map((app) => (
            <ListRow key={app.title} icon={FileSpreadsheet} {...app} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
