import { sendFriendRequest, type Suggestion } from '@car-meet-map/contract/friends';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { WriteFailure } from '../../session/feedback';
import { UserAvatar } from '../../session/UserAvatar';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { countOf } from '../../ui/format';
import { Card, Column, READ_CONTENT, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FRIENDSHIPS } from './friend-events';

export function Suggestions({ drivers }: { drivers: Suggestion[] }): ReactNode {
  const asking = useWrite(sendFriendRequest, { refreshes: FRIENDSHIPS });
  return (
    <Column gap={8}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8 }}
      >
        {drivers.map((driver) => {
          const { id, username } = driver;
          const mutual = countOf(driver.mutual_count, 'mutual friend');
          return (
            <Card key={id} gap={10} style={{ width: 140 }}>
              <Touchable
                label={READ_CONTENT}
                style={{ alignItems: 'center' }}
                onPress={() => router.push(`/u/${id}`)}
              >
                <UserAvatar user={driver} />
                <Text variant="strong" numberOfLines={1} style={{ marginTop: 6, maxWidth: '100%' }}>
                  {username}
                </Text>
                <Text variant="small">{mutual}</Text>
              </Touchable>
              <Button
                compact
                label={`Add ${username}`}
                text="Add"
                disabled={asking.busy}
                onPress={() => asking.send({ body: { username } })}
              />
            </Card>
          );
        })}
      </ScrollView>
      <WriteFailure failure={asking.failure} />
    </Column>
  );
}
