import { getCallEndpoint, rateCallEndpoint } from '@baby-tracker/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactNode } from 'react';

import { EndedCallHeading } from './ended-call-heading';
import { RatingPicker, type Rating } from './rating-stars';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { useOverlays } from '../../ui/feedback/overlays';
import { playSuccessHaptic } from '../../ui/haptics';
import { Card } from '../../ui/layout/card';
import { Sheet } from '../../ui/layout/sheet';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { Text } from '../../ui/text';
import {
  invalidateServerQueries,
  useServerMutation,
  useServerQuery,
} from '../account/use-server-query';

const RATING_LABELS: Record<Rating, string> = {
  1: 'Not helpful',
  2: 'A little helpful',
  3: 'Helpful',
  4: 'Very helpful',
  5: 'Just what I needed',
};

export function RatingSheet(): ReactNode {
  const { id: callId = '' } = useLocalSearchParams<{ id?: string }>();
  const { showToast } = useOverlays();
  const queryClient = useQueryClient();
  const closeScreen = useCloseScreen();
  const call = useServerQuery(getCallEndpoint, { callId }).data;
  const [rating, setRating] = useState<Rating | null>(null);
  const submission = useServerMutation(rateCallEndpoint, () => {
    invalidateServerQueries(queryClient, 'helpline_changed');
    playSuccessHaptic();
    showToast({ message: 'Thank you for your rating' });
    closeScreen();
  });

  return (
    <Sheet
      title="How was your call?"
      footer={
        <>
          {submission.error && <Notice tone="danger" message={submission.error.message} />}
          <Button
            label="Send rating"
            isDisabled={rating === null}
            isLoading={submission.isPending}
            onPress={() => rating && submission.mutate({ callId, rating })}
          />
          <Button label="Not now" variant="plain" onPress={closeScreen} />
        </>
      }
    >
      <Card gap={8}>
        {call && <EndedCallHeading call={call} />}
        <RatingPicker value={rating} onChange={setRating} />
        <Text variant="labelSmall" color={rating === null ? 'textMuted' : 'bottle'} align="center">
          {rating === null ? 'Tap a star' : RATING_LABELS[rating]}
        </Text>
      </Card>
      <Notice
        icon={NotebookText}
        tone="diaper"
        message="Your care plan will be in Helpline, under Your calls, once your consultant has written it."
      />
    </Sheet>
  );
}
