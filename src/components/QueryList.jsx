import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../hooks/useOnline';
import {useRefreshOnFocus} from '../hooks/useRefreshOnFocus';
import Banner from './Banner';
import Button from './Button';
import {useContentPadding} from './Page';
import QueryFallback from './QueryFallback';
import Skeleton from './Skeleton';

const NO_ANCHOR = {disabled: true};

const Gap = () => <View style={styles.below} />;

/**
 * A query's list with every state handled: cached rows first, a quiet refresh,
 * pull to refresh and paging. `items` replaces the query's data, as for a filter.
 */
export default function QueryList({
  query,
  items = query.data,
  renderItem,
  header,
  empty,
  skeleton,
  ...props
}) {
  const [isPulling, setPulling] = useState(false);
  const isOnline = useOnline();
  useRefreshOnFocus(query);

  async function pull() {
    if (!isOnline) return;
    setPulling(true);
    await query.refetch();
    setPulling(false);
  }

  const failure = query.data && query.error && isOnline && (
    <Banner tone="error" text={query.error.message} style={styles.below}>
      <Button
        variant="quiet"
        title="Try again"
        onPress={
          query.isFetchNextPageError ? query.fetchNextPage : query.refetch
        }
      />
    </Banner>
  );

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={item => String(item.id)}
      renderItem={({item, index}) => renderItem(item, index)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {!query.isFetchNextPageError && failure}
          {header && <View style={styles.below}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        query.hasNextPage && isOnline ? (
          <View style={styles.above}>
            {query.isFetchNextPageError ? failure : <Skeleton count={1} />}
          </View>
        ) : null
      }
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()
      }
      onEndReachedThreshold={1}
      refreshing={isPulling}
      onRefresh={pull}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  above: {marginTop: 12},
  below: {marginBottom: 12},
});
