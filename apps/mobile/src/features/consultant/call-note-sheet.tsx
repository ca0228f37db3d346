import {
  formatCount,
  getCallTime,
  joinDetails,
  saveCallNoteEndpoint,
  type Call,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ConsultantOnly } from './consultant-only';
import { formatCallTitle } from './past-calls';
import { useQueue } from './use-queue';
import { useCurrentMinute } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { useOverlays } from '../../ui/feedback/overlays';
import { Skeleton } from '../../ui/feedback/skeleton';
import { FormField } from '../../ui/fields/form-field';
import { TextField } from '../../ui/fields/text-field';
import { playSuccessHaptic } from '../../ui/haptics';
import { CardLabel } from '../../ui/layout/card';
import { Section } from '../../ui/layout/list';
import { Sheet } from '../../ui/layout/sheet';
import { Row } from '../../ui/layout/stacks';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Text } from '../../ui/text';
import { invalidateServerQueries, useServerMutation } from '../account/use-server-query';
import { CALL_TOPIC_STYLES } from '../call/call-topics';
import { SummaryCards } from '../call/summary-cards';
import { useCall } from '../call/use-call';
import { useFormatter } from '../forms/use-formatter';

const SHEET_PROPS = { title: 'Your note', icon: NotebookPen };

/** The sheet covers the queue. */
function WaitingParentsNotice(): ReactNode {
  const waitingCount = useQueue().data?.waitingCalls.length ?? 0;
  return (
    waitingCount > 0 && (
      <Notice
        icon={Users}
        tone="bottle"
        message={`${formatCount(waitingCount, 'parent is', 'parents are')} waiting in the queue.`}
      />
    )
  );
}

function NoteForm({ call }: { call: Call }): ReactNode {
  const queryClient = useQueryClient();
  const { showToast } = useOverlays();
  const closeScreen = useCloseScreen();
  const time = useFormatter().formatRelativeTime(getCallTime(call), useCurrentMinute());
  const form = useForm({
    resolver: valibotResolver(saveCallNoteEndpoint.request),
    defaultValues: { callId: call.id, consultantNote: call.consultantNote ?? '' },
  });
  const closeAfterSave = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useServerMutation(saveCallNoteEndpoint, () => {
    invalidateServerQueries(queryClient, 'helpline_changed');
    playSuccessHaptic();
    showToast({ message: 'Note sent to the parent' });
    closeAfterSave();
  });

  return (
    <Sheet
      {...SHEET_PROPS}
      footer={
        <>
          {saveMutation.error && <Notice tone="danger" message={saveMutation.error.message} />}
          <Row wraps>
            {call.consultantNote === null && (
              <Button label="Later" variant="tinted" onPress={closeScreen} />
            )}
            <Button
              grows
              label={call.consultantNote === null ? 'Send note' : 'Update note'}
              isLoading={saveMutation.isPending}
              onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
            />
          </Row>
        </>
      }
    >
      <WaitingParentsNotice />
      <CardLabel
        {...CALL_TOPIC_STYLES[call.topic]}
        label={joinDetails([formatCallTitle(call), time])}
      />
      <Text color="textMuted">
        This is the parent’s care plan. They read it in their call history.
      </Text>
      <FormField control={form.control} name="consultantNote">
        {(field) => (
          <TextField
            {...field}
            multiline
            numberOfLines={6}
            label="Care plan"
            placeholder="What you noticed, what to try next, and when to get more help"
          />
        )}
      </FormField>
      {call.summary !== null && (
        <Section title="Their summary">
          <SummaryCards summary={call.summary} />
        </Section>
      )}
    </Sheet>
  );
}

export function CallNoteSheet(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: call, error, refetch } = useCall(id);
  return (
    <ConsultantOnly>
      {call === undefined ? (
        <Sheet {...SHEET_PROPS}>
          {error === null ? (
            <Skeleton height={280} />
          ) : (
            <Notice
              tone="danger"
              message={error.message}
              action={{ label: 'Try again', onPress: refetch }}
            />
          )}
        </Sheet>
      ) : (
        <NoteForm call={call} />
      )}
    </ConsultantOnly>
  );
}
