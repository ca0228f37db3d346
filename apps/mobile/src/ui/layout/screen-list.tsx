import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use, type ReactNode } from 'react';

import { ContentInsetContext } from './screen';
import { SCREEN_PADDING } from '../theme/tokens';

/** A virtualized list that fills a `Screen` whose `isScrollable` is false. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactNode {
  const bottomInset = use(ContentInsetContext);
  return (
    <FlashList
      tabIndex={0}
      // A new item at the top must come into view, not be held above it.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 + bottomInset }}
      {...props}
    />
  );
}
