import { Bell } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Loaded, useApiQuery } from '../../data';
import { Card, EmptyState, Screen, Text, Touchable } from '../../ui';
import { openNotification } from './open-notification';

export function InboxScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <Loaded query={useApiQuery('GET /me/notifications')}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Bell} title="Nothing yet" message="Your seats and waitlist moves will appear here." />
          ) : (
            items.map((item) => (
              <Touchable key={item.id} role="link" onPress={() => openNotification(item)}>
                <Card style={{ gap: 4 }}>
                  <Text variant="strong">{item.title}</Text>
                  <Text>{item.body}</Text>
                  <Text variant="caption" tone="muted">
                    {new Date(item.createdAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })}
                  </Text>
                </Card>
              </Touchable>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
