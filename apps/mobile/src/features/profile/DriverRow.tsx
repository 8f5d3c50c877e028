import type { UserCard } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { UserAvatar } from '../../session/UserAvatar';
import { joinFacts } from '../../ui/format';
import { Column, Row, READ_CONTENT, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface Props {
  driver: Omit<UserCard, 'id'>;
  detail: string;
  online?: boolean;
  onPress(): void;
  /** At the end of the row, and pressed with it. */
  mark?: ReactNode;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function DriverRow({ driver, detail, online, onPress, mark, children }: Props): ReactNode {
  const about = joinFacts(driver.simulated && 'Simulated', detail);
  return (
    <Row gap={6}>
      <Touchable label={READ_CONTENT} onPress={onPress} style={{ flex: 1, paddingVertical: 8 }}>
        <Row>
          <UserAvatar user={driver} online={online} />
          <Column gap={0} grow>
            <Text variant="strong" numberOfLines={1}>
              {driver.username}
            </Text>
            <Text variant="small">{about}</Text>
          </Column>
          {mark}
        </Row>
      </Touchable>
      {children}
    </Row>
  );
}
