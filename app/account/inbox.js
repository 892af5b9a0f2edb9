import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { SignInGate } from '../../components/shell/SignInGate';
import { Card, QueryList, Row, Screen, Text } from '../../components/ui';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { formatAge } from '../../lib/labels';
import { useInbox, useUnreadCount } from '../../lib/queries/account';
import { MINUTE_MS } from '../../rules/time';

export default function InboxScreen() {
  const inboxQuery = useInbox();
  const unreadCount = useUnreadCount();
  const now = useServerNow(MINUTE_MS);
  const markRead = useEffectEvent(useAction(api.account.markMessagesRead).run);
  useEffect(() => {
    if (unreadCount > 0) markRead();
  }, [unreadCount]);

  return (
    <SignInGate title="Inbox">
      <Screen title="Inbox" isScrollable={false}>
        <QueryList
          query={inboxQuery}
          renderItem={(message) => (
            <Card onPress={() => router.navigate(message.path)}>
              <Row
                icon="notifications"
                title={message.title}
                subtitle={formatAge(now - Date.parse(message.createdAt))}
              />
              <Text>{message.body}</Text>
            </Card>
          )}
          empty={{
            icon: 'notifications',
            title: 'No messages',
            message: 'Your turn in line, ready orders and refunds all appear here.',
          }}
        />
      </Screen>
    </SignInGate>
  );
}
