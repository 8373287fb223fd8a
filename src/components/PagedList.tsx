import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';

import { ListGroupItem } from './ListGroup';
import { FetchedContent } from './LoadStates';
import { ScreenScrollView, scrollStyles } from './Screen';
import { ShowMoreButton } from './ShowMoreButton';

interface GroupedListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must hold no state. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized list that looks like a ListGroup and fills a Screen. */
export function GroupedList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  onEndReached,
}: GroupedListProps<Item>): ReactNode {
  if (items.length === 0) {
    return (
      <ScreenScrollView>
        {header}
        {emptyState}
      </ScreenScrollView>
    );
  }
  return (
    <View style={scrollStyles.view}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }): ReactElement => (
          <ListGroupItem index={index} itemCount={items.length}>
            {renderRow(item, index)}
          </ListGroupItem>
        )}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={scrollStyles.listContent}
      />
    </View>
  );
}

interface PagedListProps<Item> extends Omit<
  GroupedListProps<Item>,
  'items' | 'footer' | 'onEndReached'
> {
  result: UseInfiniteQueryResult<Item[]>;
}

/** A GroupedList of a paged fetch, with its loading and error states. */
export function PagedList<Item>({
  result,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  function loadNextPage(): void {
    if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
  }

  return (
    <GroupedList
      {...listProps}
      items={result.data ?? []}
      emptyState={<FetchedContent result={result}>{() => emptyState}</FetchedContent>}
      onEndReached={loadNextPage}
      footer={result.hasNextPage && <ShowMoreButton result={result} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
