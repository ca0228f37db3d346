import {
  createQuantityInput,
  feedFormSchema,
  formatDuration,
  getOnlySide,
  getQuantityValue,
  MAX_SIDE_SECONDS,
  SIDE_LABELS,
  SIDE_LIMITS_SECONDS,
  SIDES,
  stopFeedTimer,
  type Entry,
  type Side,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { FeedTimer } from './use-feed-timer';
import { useServices } from '../../services/services';
import { SegmentedControl, type SegmentOption } from '../../ui/controls/segmented-control';
import { Notice } from '../../ui/feedback/notice';
import { FormField } from '../../ui/fields/form-field';
import { NoteField } from '../../ui/fields/text-field';
import { Column, Row } from '../../ui/layout/stacks';
import { EntryForm } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';
import { QuantityField } from '../forms/quantity-field';
import { useFormatter } from '../forms/use-formatter';

const LAST_SIDE_OPTIONS: SegmentOption<Side | null>[] = SIDES.map((side) => ({
  value: side,
  label: `Ended on ${side}`,
}));

const NEW_FEED = {
  leftSeconds: 0,
  rightSeconds: 0,
  lastSide: 'right',
  source: 'manual',
  note: '',
} as const;

function FeedForm({
  entry,
  timer,
}: {
  entry: Entry<'feed'> | null;
  timer: FeedTimer | null;
}): ReactNode {
  const { clock } = useServices();
  const { decimalSeparator } = useFormatter();
  const [feed] = useState(
    () => (timer ? stopFeedTimer(timer, clock.getNow()) : entry)?.payload ?? NEW_FEED,
  );
  const form = useForm({
    resolver: valibotResolver(feedFormSchema),
    defaultValues: {
      leftSeconds: createQuantityInput(feed.leftSeconds, 'min', decimalSeparator),
      rightSeconds: createQuantityInput(feed.rightSeconds, 'min', decimalSeparator),
      lastSide: feed.lastSide,
      note: feed.note,
    },
  });
  const { control } = form;
  const leftSeconds = getQuantityValue(useWatch({ control, name: 'leftSeconds' })) ?? 0;
  const rightSeconds = getQuantityValue(useWatch({ control, name: 'rightSeconds' })) ?? 0;
  const editor = useEntryEditor({
    type: 'feed',
    entry,
    timer,
    durationSeconds: leftSeconds + rightSeconds,
  });

  return (
    <EntryForm
      editor={editor}
      form={form}
      title={timer ? 'How long?' : undefined}
      buildPayload={(values) => ({ ...values, source: feed.source })}
      saveLabel="Save feed"
    >
      {timer && (
        <Notice
          message={`The timer ran for ${formatDuration(feed.leftSeconds + feed.rightSeconds)}. Enter the real length, up to ${MAX_SIDE_SECONDS / 60} minutes a side.`}
        />
      )}
      <Row gap={12} align="stretch">
        {SIDES.map((side) => (
          <Column key={side} flex={1}>
            <FormField control={control} name={`${side}Seconds`}>
              {(field) => (
                <QuantityField
                  {...field}
                  label={SIDE_LABELS[side]}
                  tone="feed"
                  limits={SIDE_LIMITS_SECONDS}
                />
              )}
            </FormField>
          </Column>
        ))}
      </Row>
      <FormField control={control} name="lastSide">
        {({ value, onChange }) => (
          <SegmentedControl
            label="Last side"
            options={LAST_SIDE_OPTIONS}
            value={getOnlySide({ left: leftSeconds, right: rightSeconds }) ?? value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

/** Adds a feed by hand, edits one, or finishes a timer that ran past the limit. */
export function FeedSheet(): ReactNode {
  const entry = useRouteRecord('feed');
  const timer = useRouteRecord('feed_timer');
  return entry !== undefined && timer !== undefined && <FeedForm entry={entry} timer={timer} />;
}
