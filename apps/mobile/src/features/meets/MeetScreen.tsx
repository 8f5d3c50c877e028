import type { Meet } from '@car-meet-map/contract/meets';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ConnectionBanner } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { Banner } from '../../ui/Banner';
import { useNow } from '../../ui/clock';
import { AlertIcon } from '../../ui/icons';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { MeetDriving } from '../cruise/MeetDriving';
import { Announcement } from './Announcement';
import { CommentBox } from './CommentBox';
import { Comments } from './Comments';
import { HostTools } from './HostTools';
import { useMeetEvents } from './meet-events';
import { MeetActions } from './MeetActions';
import { MeetFacts } from './MeetFacts';
import { Rsvp } from './Rsvp';
import { SpotMap } from './SpotMap';
import { WithMeet } from './WithMeet';
import { isOn, markerLabelOf } from './wording';

export function MeetScreen(): ReactNode {
  return <WithMeet>{(meet) => <MeetDetail meet={meet} />}</WithMeet>;
}

function MeetDetail({ meet }: { meet: Meet }): ReactNode {
  const { id, status, description } = meet;
  const hosting = useMe().id === meet.host_id;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useMeetEvents(id);

  return (
    <Screen
      list
      onBack={goBack}
      action={<MeetActions meet={meet} />}
      hero={
        <SpotMap
          spot={meet}
          label={markerLabelOf(meet, useNow())}
          live={status === 'live'}
          fitKey={`${meet.lat} ${meet.lng}`}
        />
      }
      footer={
        isOn(meet) && (
          <CommentBox
            meet={meet}
            onPosted={() => requestAnimationFrame(() => scroller.current?.scrollToEnd())}
          />
        )
      }
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 12, padding: GUTTER, paddingTop: 12 }}
      >
        <ConnectionBanner />
        {!isOn(meet) && (
          <Banner
            icon={AlertIcon}
            title={status === 'ended' ? 'This meet has ended' : 'This meet was cancelled'}
          />
        )}
        <MeetFacts meet={meet} />
        {/* High enough to be in sight on a small phone, since opening the meet marks it as seen. */}
        {isOn(meet) && <Announcement meet={meet} />}
        <Rsvp meet={meet} />
        <MeetDriving meet={meet} isOn={isOn(meet)} hosting={hosting} />
        {hosting && isOn(meet) && <HostTools meet={meet} />}
        {description !== '' && <Text selectable>{description}</Text>}
        <Comments meet={meet} />
      </ScrollView>
    </Screen>
  );
}
