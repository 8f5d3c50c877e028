import { enterMeetCruise, getMeetCruise } from '@car-meet-map/contract/cruises';
import { rsvpsChannel, type Meet } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { useRefreshOn } from '../../session/refresh';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { CarIcon, PlayIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { openCruise } from './entry';
import { CRUISES } from './reads';

const SHARE_ROW = { flexGrow: 1 };

interface Props {
  meet: Meet;
  isOn: boolean;
  hosting: boolean;
}

/** Guidance to a meet, and the way into its cruise, which may outlast it. */
export function MeetDriving({ meet, isOn, hosting }: Props): ReactNode {
  const params = { meetId: meet.id };
  const cruise = useRead(getMeetCruise, { params }).data?.cruise;
  const entering = useWrite(enterMeetCruise, { refreshes: CRUISES, onDone: openCruise });
  useRefreshOn(rsvpsChannel, ({ event }) => (event === 'UPDATE' ? [] : [getMeetCruise]));
  if (!isOn && !cruise) return null;

  const verb = cruise?.joined ? 'Open' : 'Join';
  return (
    <>
      <Row gap={8} style={{ flexWrap: 'wrap' }}>
        {isOn && (
          <Button
            compact
            icon={CarIcon}
            label="Guide me there"
            style={SHARE_ROW}
            onPress={() => router.push(`/guide/meet/${meet.id}`)}
          />
        )}
        {(cruise || (hosting && meet.route)) && (
          <Button
            compact
            icon={PlayIcon}
            label={`${cruise ? verb : 'Start'} the cruise`}
            style={SHARE_ROW}
            busy={entering.busy}
            onPress={() =>
              cruise?.joined ? openCruise(cruise) : entering.send({ params, body: {} })
            }
          />
        )}
      </Row>
      <WriteFailure failure={entering.failure} />
    </>
  );
}
