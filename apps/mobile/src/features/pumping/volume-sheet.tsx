import { buildUpdateChange, formatDuration, getQuantityValue } from '@baby-tracker/domain';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { DurationField, VolumeFields } from './pump-fields';
import { usePumpForm } from './use-pump-form';
import { useRecentPumpSessions, type PumpSession } from './use-pump-sessions';
import { useCurrentMinute } from '../../services/use-clock';
import { PumpIcon } from '../../ui/art/activity-icons';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/feedback/notice';
import { FormField } from '../../ui/fields/form-field';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/layout/sheet';
import { Row } from '../../ui/layout/stacks';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Text } from '../../ui/text';
import { useWrites } from '../account/use-writes';
import { useRouteRecord } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

const SHEET_PROPS = { title: 'How much?', icon: PumpIcon, tone: 'pump' } as const;

function SavedTimes({ session }: { session: PumpSession }): ReactNode {
  const { formatRelativeTime, formatTime } = useFormatter();
  const { source, endedAt } = session.payload;
  const startText = formatRelativeTime(session.occurredAt, useCurrentMinute());
  const timesText = endedAt === null ? startText : `${startText} to ${formatTime(endedAt)}`;
  return (
    <Row gap={4}>
      <Icon glyph={source === 'device' ? Bluetooth : Check} size={16} color="pump" />
      <Text variant="caption" color="textMuted">
        {`${source === 'device' ? 'Saved from your pump' : 'Session saved'}, ${timesText}`}
      </Text>
    </Row>
  );
}

function VolumeForm({
  session,
  recentSessions,
}: {
  session: PumpSession;
  recentSessions: PumpSession[];
}): ReactNode {
  const { saveWithUndo } = useWrites();
  const { form, saveLabel, buildPayload } = usePumpForm({
    entry: session,
    recentSessions,
    startTime: session.occurredAt,
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const durationSeconds = getQuantityValue(useWatch({ control, name: 'durationSeconds' }));
  const durationText = durationSeconds === null ? 'Not set' : formatDuration(durationSeconds);
  const [isEditingDuration, setIsEditingDuration] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const closeScreen = useCloseScreen();
  const closeAfterSave = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async (output) => {
    const change = buildUpdateChange(session, {
      payload: buildPayload(output, session.occurredAt),
    });
    if (!isSaved && (await saveWithUndo('Pump saved', [change]))) {
      setIsSaved(true);
      closeAfterSave();
    }
  });

  return (
    <Sheet
      {...SHEET_PROPS}
      accessory={
        <Chip
          icon={Clock}
          label={durationText}
          accessibilityLabel={`Duration: ${durationText}`}
          isSelected={isEditingDuration}
          onPress={() => setIsEditingDuration(!isEditingDuration)}
        />
      }
      footer={
        <Row>
          <Button label="Skip" variant="tinted" onPress={closeScreen} />
          <Button grows label={saveLabel} onPress={submitForm} />
        </Row>
      }
    >
      <SavedTimes session={session} />
      {(isEditingDuration || errors.durationSeconds !== undefined) && (
        <FormField control={control} name="durationSeconds">
          {(field) => <DurationField {...field} />}
        </FormField>
      )}
      <VolumeFields control={control} />
    </Sheet>
  );
}

/** Asks for the volume of a session that is already saved. */
export function VolumeSheet(): ReactNode {
  const session = useRouteRecord('pump_session');
  const recentSessions = useRecentPumpSessions();
  if (session === null) {
    return (
      <Sheet {...SHEET_PROPS}>
        <Notice message="This session has been deleted." />
      </Sheet>
    );
  }
  return (
    session && recentSessions && <VolumeForm session={session} recentSessions={recentSessions} />
  );
}
