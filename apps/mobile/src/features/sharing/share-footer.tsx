import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import type { ExportContent } from './export-files';
import { useExportActions } from './use-export-actions';
import { Button, IconButton } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { formatEntryCount } from '../entries/format-entry-count';
import { useFormatter } from '../forms/use-formatter';

interface ShareFooterProps {
  content: ExportContent;
  isStale: boolean;
}

export function ShareFooter({ content, isStale }: ShareFooterProps): ReactNode {
  const { isRunning, failureMessage, writeMail, shareFile } = useExportActions(content);
  const countText = formatEntryCount(content.entries.length, useFormatter());
  const filesText = useIsCompact() ? '' : ', as a PDF summary and a CSV file';
  const isEmpty = content.entries.length === 0;
  return (
    <>
      {failureMessage === undefined ? (
        <Text variant="caption" color="textMuted" align="center" aria-live="polite">
          {isEmpty ? 'No entries selected.' : `${countText} for ${content.babyName}${filesText}.`}
        </Text>
      ) : (
        <Notice tone="danger" message={failureMessage} />
      )}
      <Row>
        <Button
          grows
          label="Write e-mail"
          icon={Mail}
          isDisabled={isEmpty}
          isLoading={isRunning || isStale}
          onPress={writeMail}
        />
        <IconButton
          label="Share another way"
          icon={Share}
          size="primary"
          isDisabled={isEmpty || isRunning || isStale}
          onPress={shareFile}
        />
      </Row>
    </>
  );
}
