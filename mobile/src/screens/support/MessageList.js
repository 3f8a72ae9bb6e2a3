import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useChatMessages, useMarkMessagesRead } from '../../api/support';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import { useNow } from '../../hooks/useNow';
import { GUTTER } from '../../theme/metrics';
import MessageBubble from './MessageBubble';

function getLastUnreadId(messages = []) {
  return messages.findLast((message) => message.agentName && !message.readAt)?.id;
}

export default function MessageList() {
  const { t } = useTranslation();
  const now = useNow();
  const scrollViewRef = useRef(null);
  const messagesQuery = useChatMessages();
  const { mutate: markMessagesRead } = useMarkMessagesRead();
  const lastUnreadId = getLastUnreadId(messagesQuery.data);

  useEffect(() => {
    if (lastUnreadId) markMessagesRead(lastUnreadId);
  }, [lastUnreadId, markMessagesRead]);

  // Runs when a message arrives and when the keyboard resizes the list.
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      <QueryContent query={messagesQuery} cardCount={2}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
            />
          ) : (
            <View role="log" aria-live="polite" style={styles.messages}>
              {messages.map((message) => (
                <MessageBubble key={message.id} message={message} now={now} />
              ))}
            </View>
          )
        }
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER },
  messages: { flexGrow: 1, justifyContent: 'flex-end', gap: 14 },
});
