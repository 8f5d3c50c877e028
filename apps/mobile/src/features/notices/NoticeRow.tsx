import type { Notice } from '@car-meet-map/contract/notices';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UserAvatar } from '../../session/UserAvatar';
import { Dot } from '../../ui/Chip';
import { useNow } from '../../ui/clock';
import { formatAge, joinFacts } from '../../ui/format';
import { BellIcon } from '../../ui/icons';
import { Column, Row, READ_CONTENT, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress(): void }): ReactNode {
  const { title, body, actor, read, created_at } = notice;
  const theme = useTheme();
  const about = joinFacts(title, formatAge(created_at, useNow()));
  return (
    <Touchable label={READ_CONTENT} style={{ paddingVertical: 9 }} onPress={onPress}>
      <Row>
        {actor ? (
          <UserAvatar user={actor} size={TOUCH} />
        ) : (
          <View style={{ padding: 12, borderRadius: 99, backgroundColor: theme.raised }}>
            <BellIcon color={theme.text} size={20} />
          </View>
        )}
        <Column gap={0} grow>
          <Text numberOfLines={4}>{body}</Text>
          <Text variant="small">{about}</Text>
        </Column>
        {!read && (
          <View accessible role="img" aria-label="Unread">
            <Dot color={theme.accentText} size={9} />
          </View>
        )}
      </Row>
    </Touchable>
  );
}
