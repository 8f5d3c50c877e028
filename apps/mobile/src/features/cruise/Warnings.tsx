import type { RollCall } from '@car-meet-map/client/guidance/roll-call';
import type { Cruise } from '@car-meet-map/contract/cruises';
import type { ReactNode } from 'react';
import { useSocketStatus } from '../../session/account';
import { useMe } from '../../session/queries';
import { useUnits } from '../../session/units';
import { formatDistance } from '../../ui/format';
import { AlertIcon, OfflineIcon, WaitIcon, type Icon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { answersForGroup, useWaitUp } from './alerts';
import { describeSplit, describeStrays, nameIn } from './wording';

export function Warnings({ roll, cruise }: { roll: RollCall; cruise: Cruise }): ReactNode {
  const [{ id: myId }, units, waitUp] = [useMe(), useUnits(), useWaitUp(cruise)];
  // It is not the others who have gone quiet.
  if (useSocketStatus() !== 'ready') {
    return <Warning icon={OfflineIcon} text="You have no signal. Guidance continues." />;
  }

  const split = describeSplit(roll, cruise, myId, (metres) => formatDistance(metres, units));
  const preface = answersForGroup(roll, cruise, myId) ? 'The group has split: ' : '';
  const strays = describeStrays(roll, cruise, myId).join(', and ');
  if (!waitUp && !split && !strays) return null;
  return (
    <Column gap={4}>
      {waitUp && (
        <Warning
          icon={WaitIcon}
          text={
            waitUp.user_id === myId
              ? 'You asked the others to wait'
              : `${nameIn(cruise, waitUp.user_id)} asks you to wait up`
          }
        />
      )}
      {split && <Warning icon={AlertIcon} text={preface + split} />}
      {strays !== '' && <Text variant="small">{strays}</Text>}
    </Column>
  );
}

function Warning({ icon: Icon, text }: { icon: Icon; text: string }): ReactNode {
  const color = useTheme().accentText;
  return (
    <Row gap={10}>
      <Icon color={color} size={20} />
      <Text variant="strong" style={{ flex: 1, color, fontSize: 16, lineHeight: 20 }}>
        {text}
      </Text>
    </Row>
  );
}
