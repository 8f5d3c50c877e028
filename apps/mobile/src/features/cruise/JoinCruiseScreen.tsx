import { joinCruise } from '@car-meet-map/contract/cruises';
import { joinCode } from '@car-meet-map/contract/join-code';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { CarIcon } from '../../ui/icons';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { CRUISES, useMyCruises } from './reads';
import { ShowMeChoice } from './ShowMeChoice';

/** Where a link or a QR code leads. Opening it joins nothing until the driver says so. */
export function JoinCruiseScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const [show_to_members, setShown] = useState(false);
  const joining = useWrite(joinCruise, { refreshes: CRUISES });
  const plainCode = joinCode.cast(code, { assert: false });
  const joined = useMyCruises().find(({ join_code }) => join_code === plainCode);
  if (joined) return <Redirect href={`/cruise/${joined.id}`} />;
  return (
    <Screen
      onBack={goBack}
      footer={
        <>
          <ShowMeChoice value={show_to_members} onChange={setShown} />
          <WriteFailure failure={joining.failure} />
          <Button
            kind="primary"
            label="Join the cruise"
            busy={joining.busy}
            onPress={() => joining.send({ body: { code, show_to_members } })}
          />
        </>
      }
    >
      <StateMessage
        icon={CarIcon}
        title="You are invited to a cruise"
        body="Its leader will see your name. Nobody sees where you are until you go live."
      />
    </Screen>
  );
}
