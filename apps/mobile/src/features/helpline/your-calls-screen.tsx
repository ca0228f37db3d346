import type { Call } from '@baby-tracker/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CACHED_CALL_HISTORY } from './call-history-cache';
import { EndedCallHeading } from './ended-call-heading';
import { RatingStars } from './rating-stars';
import { MotherAndBaby } from '../../ui/art/mother-and-baby';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { FailureView } from '../../ui/feedback/failure-view';
import { Notice } from '../../ui/feedback/notice';
import { Skeleton } from '../../ui/feedback/skeleton';
import { Card, CardLabel } from '../../ui/layout/card';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { ScreenList } from '../../ui/layout/screen-list';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { useLocalValue } from '../account/use-local-value';
import { useCallHistory } from '../call/use-call-history';

const SKELETON_HEIGHT = 200;

function CallCard({ call }: { call: Call }): ReactNode {
  const { diaper } = useColors();
  const { id, consultantNote, rating } = call;
  return (
    <Card style={styles.card}>
      <EndedCallHeading call={call} />
      {consultantNote === null ? (
        <Notice icon={NotebookText} message="Your consultant hasn’t written a care plan yet." />
      ) : (
        <Column gap={8} style={[styles.carePlan, { backgroundColor: diaper.tint }]}>
          <CardLabel icon={NotebookText} tone="diaper" label="Your care plan" />
          <Text selectable>{consultantNote}</Text>
        </Column>
      )}
      {rating === null ? (
        <Button
          label="Rate this call"
          icon={Star}
          variant="tinted"
          tone="bottle"
          size="minimum"
          onPress={() => router.navigate({ pathname: '/sheets/rating', params: { id } })}
        />
      ) : (
        <Row justify="space-between">
          <Text variant="caption" color="textMuted">
            Your rating
          </Text>
          <RatingStars rating={rating} />
        </Row>
      )}
    </Card>
  );
}

function HistoryPlaceholder({ isLoading }: { isLoading: boolean }): ReactNode {
  if (isLoading) {
    return (
      <Column accessible role="progressbar" aria-label="Loading your calls" gap={12}>
        <Skeleton height={SKELETON_HEIGHT} />
        <Skeleton height={SKELETON_HEIGHT} />
      </Column>
    );
  }
  return (
    <EmptyState
      illustration={<MotherAndBaby size={200} />}
      title="No calls yet"
      message="After a call, your consultant’s care plan is kept here."
    >
      <Button label="Talk to a consultant" onPress={() => router.dismissTo('/helpline')} />
    </EmptyState>
  );
}

export function YourCallsScreen(): ReactNode {
  const history = useCallHistory();
  const [cachedCalls] = useLocalValue(CACHED_CALL_HISTORY);
  const { error, hasNextPage, isFetchingNextPage, fetchNextPage } = history;
  const calls = history.data ?? cachedCalls;
  const header = <StackHeader title="Your calls" tone="diaper" />;
  if (error !== null && calls.length === 0) {
    return (
      <Screen isScrollable={false} header={header}>
        <FailureView
          title="We couldn’t load your calls"
          message={error.message}
          actionLabel="Try again"
          onAction={history.refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={calls.length === 0}
      header={header}
      footer={
        error !== null && (
          <Notice
            icon={CloudOff}
            message="Showing your saved calls."
            action={{ label: 'Refresh', onPress: history.refetch }}
          />
        )
      }
    >
      {calls.length === 0 ? (
        <HistoryPlaceholder isLoading={history.isPending} />
      ) : (
        <ScreenList
          data={calls}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CallCard call={item} />}
          ListFooterComponent={
            hasNextPage ? (
              <Button
                label="Show earlier calls"
                variant="tinted"
                isLoading={isFetchingNextPage}
                onPress={fetchNextPage}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 4, marginBottom: 8 },
  carePlan: { padding: 14, borderRadius: RADIUS.control },
});
