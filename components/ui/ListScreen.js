import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useHeaderScroll } from '../../hooks/useHeaderScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { Button } from './Button';
import { QueryFallback } from './QueryView';
import { ScreenFrame } from './ScreenFrame';

/** A virtualized page of `data`, with the states and next pages of `query`. */
export function ListScreen({
  title,
  headerActions,
  query,
  header,
  skeleton,
  empty,
  ...listProps
}) {
  const { isHeaderHidden, handleScroll } = useHeaderScroll();
  const refreshControl = usePullToRefresh(query.refetch);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <ScreenFrame
      title={title}
      headerActions={headerActions}

      isHeaderHidden={isHeaderHidden}
    >
      {contentPadding => (
        <FlashList
          onScroll={handleScroll}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          onEndReached={handleEndReached}
          onEndReachedThreshold={1.5}
          contentContainerStyle={{ ...styles.content, ...contentPadding }}
          ItemSeparatorComponent={ItemSeparator}
          ListHeaderComponent={
            header ? <View style={styles.header}>{header}</View> : null
          }
          ListEmptyComponent={
            query.data === undefined ? (
              <QueryFallback query={query} skeleton={skeleton} />
            ) : (
              empty
            )
          }
          ListFooterComponent={
            <View style={styles.footer}>
              <NextPageStatus query={query} />
            </View>
          }
          {...listProps}
        />
      )}
    </ScreenFrame>
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel='Loading more'
        color={colors.contentAccent}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant='secondary'
        icon='refresh'
        label="Couldn't load more. Retry"
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
  separator: { height: spacing.cardGap },
  footer: { paddingTop: spacing.cardGap },
});
