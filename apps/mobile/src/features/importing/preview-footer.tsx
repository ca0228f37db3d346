import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { Notice } from '../../ui/feedback/notice';
import { Text } from '../../ui/text';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

const SAVE_FAILURE_MESSAGE =
  'Nothing was imported. Your phone may be out of space. Free some up and try again.';

interface PreviewFooterProps {
  /** True while a child of the files has no assignment. */
  needsBaby: boolean;
  /** Undefined while duplicates are being counted. */
  newCount: number | undefined;
  hasSaveFailed: boolean;
  onImport: PressHandler;
  onPickFiles: PressHandler;
}

export function PreviewFooter({
  needsBaby,
  newCount,
  hasSaveFailed,
  onImport,
  onPickFiles,
}: PreviewFooterProps): ReactNode {
  const formatter = useFormatter();
  if (needsBaby) {
    return <Button label="Choose a baby first" isDisabled onPress={onImport} />;
  }
  if (newCount === undefined) {
    return <Button label="Checking your log" isLoading onPress={onImport} />;
  }
  if (newCount === 0) {
    return (
      <>
        <Text variant="caption" color="textMuted" align="center">
          There is nothing new to import.
        </Text>
        <Button label="Choose other files" icon={FolderOpen} onPress={onPickFiles} />
      </>
    );
  }
  return (
    <>
      {hasSaveFailed && <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />}
      <Button label={`Import ${formatEntryCount(newCount, formatter)}`} onPress={onImport} />
    </>
  );
}
