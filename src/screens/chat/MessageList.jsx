import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Tag from '../../components/Tag';
import {useSession} from '../../context/SessionContext';
import {useOnline} from '../../hooks/useOnline';
import {spacing, tones} from '../../theme';
import {MyMessage, TheirMessage, UnsentMessage} from './Bubbles';
import MessageMenu from './MessageMenu';
import {toTimeline} from './timeline';
import {useStayAtEnd} from './useStayAtEnd';

const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export default function MessageList({history, messages, outbox, ref}) {
  const {userId} = useSession();
  const failure = useOnline() && !history.isFetching && history.error;
  const [menu, setMenu] = useState(null);
  const {onScroll, onLayout} = useStayAtEnd(ref);
  const {unsent} = outbox;
  const rows = useMemo(
    () => toTimeline({messages, unsent, userId}),
    [messages, unsent, userId],
  );
  // A refresh under way may be the catch-up, which paging must not cancel.
  const loadEarlier = () =>
    history.hasNextPage && history.fetchNextPage({cancelRefetch: false});

  function renderRow({item: {type, key, ...row}}) {
    if (type === 'mine') return <MyMessage {...row} />;
    if (type === 'unsent') return <UnsentMessage {...row} outbox={outbox} />;
    if (type === 'theirs') {
      const openMenu = () => setMenu({message: row.message, step: 'actions'});
      return <TheirMessage {...row} onPress={openMenu} />;
    }
    return (
      <Column centred style={styles.day}>
        <Tag text={row.text} tone={tones.neutral} />
      </Column>
    );
  }

  return (
    <Column fill role="log" aria-label="Messages" onLayout={onLayout}>
      {failure && (
        <Banner tone="error" text={failure.message} style={styles.failure}>
          <Button
            variant="quiet"
            title="Try again"
            onPress={
              history.isFetchNextPageError ? loadEarlier : history.refetch
            }
          />
        </Banner>
      )}
      <FlashList
        ref={ref}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        onScroll={onScroll}
        onStartReached={loadEarlier}
        ListHeaderComponent={
          history.hasNextPage ? (
            <Button
              needsServer
              variant="quiet"
              title="Earlier messages"
              busy={history.isFetchingNextPage}
              onPress={loadEarlier}
            />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menu && (
        <MessageMenu
          {...menu}
          onStep={step => setMenu(shown => ({...shown, step}))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
  failure: {marginHorizontal: spacing.md, marginVertical: spacing.sm},
  day: {paddingTop: spacing.md},
});
