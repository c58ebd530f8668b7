import type { Message } from '@cranny/api-client';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { findLastPromptIndex, type ThreadItem } from '@/lib/conversations/thread';
import { spacing, useTheme } from '@/lib/theme';

import { AiNotice } from './AiNotice';
import { StoredMessage } from './messages/StoredMessage';
import { UnsentMessage } from './messages/UnsentMessage';

type ThreadProps = {
  /** At least one item. */
  items: ThreadItem[];
  hasEarlierMessages: boolean;
  onStartReached: () => void;
};

export function Thread({ items, hasEarlierMessages, onStartReached }: ThreadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isAnimated = !useReducedMotion();
  const promptIndex = findLastPromptIndex(items);
  const [initialScrollIndex] = useState(promptIndex);

  // A new turn scrolls to its start, so that a long answer is read from the top.
  const endKey = getEndKey(items);
  const lastEndKey = useRef(endKey);
  useEffect(() => {
    if (lastEndKey.current === endKey) return;
    lastEndKey.current = endKey;
    void listRef.current?.scrollToIndex({ index: promptIndex, animated: isAnimated });
    announceReplies(items.slice(promptIndex + 1));
  }, [endKey, items, promptIndex, isAnimated]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated: isAnimated }),
    );
    return () => subscription.remove();
  }, [isAnimated]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      initialScrollIndex={initialScrollIndex || undefined}
      onStartReached={onStartReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasEarlierMessages ? (
            <ActivityIndicator color={colors.textMuted} aria-label={t('loading')} />
          ) : (
            <AiNotice />
          )}
        </View>
      }
    />
  );
}

/** Changes when the thread's end changes, and not when earlier messages are loaded. */
function getEndKey(items: ThreadItem[]): string {
  const lastItem = items.at(-1);
  return `${lastItem?.id} ${lastItem?.type === 'unsent' && lastItem.entry.failure !== null}`;
}

function getSpokenText({ identification, text }: Message): string {
  return identification ? `${identification.pest.name}. ${text}` : text;
}

function announceReplies(replies: ThreadItem[]) {
  const texts = replies.flatMap((item) =>
    item.type === 'message' ? [getSpokenText(item.message)] : [],
  );
  if (texts.length > 0) AccessibilityInfo.announceForAccessibility(texts.join(' '));
}

function getItemType(item: ThreadItem): string {
  return item.type === 'message' ? `${item.message.role} ${item.message.kind}` : item.type;
}

function renderItem({ item }: ListRenderItemInfo<ThreadItem>) {
  return (
    <View testID="thread-item" style={styles.item}>
      {item.type === 'message' ? (
        <StoredMessage message={item.message} prompt={item.prompt} isCurrent={item.isCurrent} />
      ) : (
        <UnsentMessage entry={item.entry} isNextInQueue={item.isNextInQueue} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  header: { minHeight: 36, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  item: { paddingHorizontal: spacing.screen, paddingVertical: 6 },
});
