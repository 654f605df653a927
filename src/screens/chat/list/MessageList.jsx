import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { FIRST_DRAW_PROPS } from '../../../components/List';
import { ListCell } from '../../../components/ListCell';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollContent } from '../../../components/ScrollContent';
import { useMessageRange } from '../../../store/chat/useMessageRange';
import { getRowLayout } from './getRowLayout';
import { JumpButton } from './JumpButton';
import { MessageRow } from './MessageRow';
import { PageLoader } from './PageLoader';
import { useBottomAnchor } from './useBottomAnchor';
import { useMessageTarget } from './useMessageTarget';
import { useReadReceipt } from './useReadReceipt';
import { useUnreadDivider } from './useUnreadDivider';

const KEEP_POSITION = { startRenderingFromBottom: true };
const FOLLOW_LATEST = {
  ...KEEP_POSITION,
  autoscrollToBottomThreshold: 0.1,
  animateAutoScrollToBottom: false,
};
const CONTENT_PADDING = { paddingBottom: 8 };

/** `ref` receives `{ scrollToLatest }`. */
export const MessageList = ({ ref, projectId, messageId, isFocused, onLongPress }) => {
  const range = useMessageRange(projectId);
  const { status, messages, rangeKey, older, newer } = range;
  const listRef = useRef(null);
  const [loadedRangeKey, setLoadedRangeKey] = useState(null);
  const [lastVisibleId, setLastVisibleId] = useState(null);
  const divider = useUnreadDivider(projectId, messages, isFocused);
  const isListLoaded = loadedRangeKey === rangeKey;
  const { targetIndex, showMessage, clearTarget } = useMessageTarget({
    range,
    listRef,
    isListLoaded,
  });
  const anchor = useBottomAnchor({
    listRef,
    isListLoaded,
    canFollowEnd: !newer.hasMore && targetIndex < 0,
  });
  const lastVisibleIndex = messages.findLastIndex(({ id }) => id === lastVisibleId);
  useReadReceipt({ projectId, messages, lastVisibleIndex, isFocused });

  const canShowMessage = Boolean(messageId) && status === 'ready';
  useEffect(() => {
    if (canShowMessage) {
      showMessage(messageId);
    }
  }, [canShowMessage, messageId, showMessage]);

  const scrollToLatest = () => {
    clearTarget();
    if (newer.hasMore) {
      range.includeLatest();
    } else if (isListLoaded) {
      // `scrollToEnd` scrolls a second time after a delay, which would undo a tap on a quote.
      listRef.current?.scrollToIndex({
        index: messages.length - 1,
        viewPosition: 1,
        viewOffset: CONTENT_PADDING.paddingBottom,
        animated: false,
      });
    }
  };
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  const handleViewableItems = useCallback(
    ({ viewableItems }) => setLastVisibleId(viewableItems.at(-1)?.item.id),
    [],
  );

  if (messages.length === 0) {
    return (
      <ScrollContent>
        <Placeholder
          status={status}
          icon="forum"
          title="No messages yet"
          message="Share an update or a still with the team. Type @ to notify someone."
        />
      </ScrollContent>
    );
  }

  // The divider decides only where the chat opens, not where a later range does.
  const openingIndex = loadedRangeKey === null ? divider.index : -1;
  const anchorIndex = messages.findIndex(({ id }) => id === rangeKey);
  const isScrolledUp =
    newer.hasMore || (lastVisibleIndex >= 0 && lastVisibleIndex < messages.length - 2);
  return (
    <View className="flex-1" onLayout={anchor.handleLayout}>
      <FlashList
        key={rangeKey}
        ref={listRef}
        data={messages}
        keyExtractor={message => message.id}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            {...getRowLayout(messages, index, divider.index)}
            newMessageCount={index === divider.index ? divider.count : 0}
            isHighlighted={index === targetIndex}
            onLongPress={onLongPress}
            onQuotePress={showMessage}
          />
        )}
        initialScrollIndex={[anchorIndex, targetIndex, openingIndex].find(index => index >= 0)}
        maintainVisibleContentPosition={newer.hasMore ? KEEP_POSITION : FOLLOW_LATEST}
        ListHeaderComponent={
          older.hasMore ? <PageLoader page={older} noun="earlier messages" /> : null
        }
        ListFooterComponent={
          newer.hasMore ? <PageLoader page={newer} noun="later messages" /> : null
        }
        onStartReached={older.hasMore ? older.loadPage : undefined}
        onStartReachedThreshold={1}
        onEndReached={newer.hasMore ? newer.loadPage : undefined}
        CellRendererComponent={ListCell}
        overrideProps={FIRST_DRAW_PROPS}
        onScroll={anchor.handleScroll}
        onContentSizeChange={anchor.handleContentSizeChange}
        onViewableItemsChanged={handleViewableItems}
        onLoad={() => setLoadedRangeKey(rangeKey)}
        contentContainerStyle={CONTENT_PADDING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {isScrolledUp && <JumpButton projectId={projectId} onPress={scrollToLatest} />}
    </View>
  );
};
