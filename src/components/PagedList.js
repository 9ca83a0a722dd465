import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Busy from './Busy';
import StaleDataNotice from './StaleDataNotice';
import QueryState, { hasData } from './QueryState';

const byId = (item) => item.id;
const NO_ROWS = [];
// New rows arrive at the top, and must come into view rather than be scrolled past.
const FOLLOW_TOP = { disabled: true };

/** A long list that fetches its next page as the end comes near. It fills its parent. */
export default function PagedList({
  query,
  data: rows,
  header,
  empty = null,
  gap = 'md',
  style,
  ...props
}) {
  const data = rows ?? query.items;
  const [pulled, setPulled] = useState(false);
  const Gap = () => <View style={{ height: spacing[gap] ?? 0 }} />;
  const list = useRef(null);
  // Another search or filter is another list, which starts at its top.
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query.listKey]);
  const ready = hasData(query);

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <View style={[styles.frame, style]}>
      {ready && <StaleDataNotice query={query} style={styles.status} />}
      <FlashList
        ref={list}
        data={ready ? data : NO_ROWS}
        keyExtractor={byId}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View style={[styles.header, header && gap && styles.spaced]}>{header}</View>
        }
        ListEmptyComponent={ready ? empty : <QueryState query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <Busy /> : null}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        refreshing={pulled}
        onRefresh={refresh}
        maintainVisibleContentPosition={FOLLOW_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        tabIndex={0}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list is a little wider than its rows, so that it does not cut off their shadows.
  frame: { flex: 1, marginHorizontal: -spacing.xs },
  rows: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxl },
  status: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  header: { gap: spacing.md, paddingTop: spacing.lg },
  spaced: { paddingBottom: spacing.md },
});
