import { addDays, ENTRY_TYPES, type EntryType, type LocalDate } from '@baby-tracker/domain';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { HistoryList } from './history-list';
import { readHistoryPage, type HistoryDay, type HistoryPage } from './read-history-page';
import { useToday } from '../../services/use-clock';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button, IconButton } from '../../ui/controls/button';
import { Chip, ChipScroller } from '../../ui/controls/chip';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Notice } from '../../ui/feedback/notice';
import { TabHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { getLocalQueryKey, LOCAL_QUERY_OPTIONS } from '../account/use-local-query';
import { ActiveBabyChips } from '../babies/baby-chips';
import { ENTRY_KINDS, startLogging } from '../entries/entry-kinds';
import { useEntrySource } from '../entries/use-entries';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { DatePicker } from '../forms/date-field';
import { useFormatter } from '../forms/use-formatter';

/** An entry from a phone with a wrong clock can be dated in the future, and must be reachable. */
const MAX_FUTURE_DAYS = 100 * 365;

function selectDays({ pages }: InfiniteData<HistoryPage>): HistoryDay[] {
  return pages.flatMap((page) => page.days);
}

function EmptyHistory({
  type,
  jumpDate,
}: {
  type: EntryType | null;
  jumpDate: LocalDate | null;
}): ReactNode {
  const illustration = (
    <StickerHalo name="moon" tone={type === null ? 'sleep' : ENTRY_KINDS[type].tone} />
  );
  if (jumpDate !== null) {
    return <EmptyState illustration={illustration} title="Nothing was logged this far back." />;
  }
  return (
    <EmptyState
      illustration={illustration}
      title={
        type === null
          ? 'Everything you log will appear here.'
          : `No ${ENTRY_KINDS[type].groupLabel.toLowerCase()} logged yet.`
      }
    >
      <Button
        label="Log the first one"
        icon={Plus}
        onPress={() => (type === null ? router.navigate('/') : startLogging(type))}
      />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactNode {
  const { timeZone, formatDate } = useFormatter();
  const source = useEntrySource();
  const today = useToday();
  const trackedTypes = useTrackedTypes();
  const [chosenType, setChosenType] = useState<EntryType | null>(null);
  const type = trackedTypes.find((trackedType) => trackedType === chosenType) ?? null;
  const [jumpDate, setJumpDate] = useState<LocalDate | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isFocused = useIsFocused();
  const filterKey = [source.baby.id, type, jumpDate, timeZone];

  const { data: days, fetchNextPage } = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getLocalQueryKey(['history', ...filterKey]),
    queryFn: ({ pageParam }) =>
      readHistoryPage(source, {
        types: type === null ? ENTRY_TYPES : [type],
        lastDate: pageParam,
        timeZone,
      }),
    initialPageParam: jumpDate ?? addDays(today, MAX_FUTURE_DAYS),
    getNextPageParam: (page) => page.nextDate,
    select: selectDays,
    // Otherwise a save on another screen would read every loaded page again.
    enabled: isFocused,
  });
  const isEmpty = days?.length === 0;

  function showLatest(): void {
    setJumpDate(null);
    setIsPickingDate(false);
  }

  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <>
          <TabHeader title="History">
            <IconButton
              label="Jump to a date"
              icon={Calendar}
              variant={isPickingDate ? 'filled' : 'tinted'}
              onPress={() => setIsPickingDate(!isPickingDate)}
            />
            <IconButton label="Share" icon={Share} onPress={() => router.navigate('/share')} />
          </TabHeader>
          {isPickingDate && (
            <DatePicker
              label="Date"
              value={jumpDate ?? today}
              maximumDate={today}
              onChange={setJumpDate}
              onClose={() => setIsPickingDate(false)}
            />
          )}
          <ActiveBabyChips />
          <ChipScroller label="Type of entry">
            <Chip
              role="radio"
              label="All"
              isSelected={type === null}
              onPress={() => setChosenType(null)}
            />
            {trackedTypes.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={ENTRY_KINDS[option].groupLabel}
                isSelected={type === option}
                onPress={() => setChosenType(option)}
              />
            ))}
          </ChipScroller>
          {jumpDate !== null && (
            <Notice
              icon={Calendar}
              message={`${formatDate(jumpDate)} and earlier`}
              action={{ label: 'Latest', onPress: showLatest }}
            />
          )}
        </>
      }
    >
      {isEmpty && <EmptyHistory type={type} jumpDate={jumpDate} />}
      {days && !isEmpty && (
        <HistoryList
          key={filterKey.join()}
          days={days}
          onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </Screen>
  );
}
