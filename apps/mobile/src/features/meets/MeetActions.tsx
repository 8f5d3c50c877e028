import { getMeetCalendar, type Meet } from '@car-meet-map/contract/meets';
import { useState, type ReactNode } from 'react';
import { saveFile } from '../../platform/files';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useShareLink } from '../../session/share-link';
import { useWrite } from '../../session/writes';
import { IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { AddToCalendarIcon, ReportIcon, ShareIcon } from '../../ui/icons';
import { openReport } from '../safety/report';

/** Only its host can share a private meet, since that link carries the code. */
export function useMeetLink({ id, join_code }: Meet): ReturnType<typeof useShareLink> {
  return useShareLink(
    join_code ? `/m/${id}?code=${join_code}` : `/m/${id}`,
    join_code ? 'Anyone who has this link can join.' : undefined,
  );
}

export function MeetActions({ meet }: { meet: Meet }): ReactNode {
  const link = useMeetLink(meet);
  const hosting = useMe().id === meet.host_id;
  const [asked, setAsked] = useState(false);
  const exporting = useWrite(getMeetCalendar, {
    onDone: (bytes) => saveFile('meet.ics', 'text/calendar', bytes),
  });

  function addToCalendar(): void {
    setAsked(true);
    exporting.send({ params: { meetId: meet.id } });
  }

  return (
    <>
      {!hosting && (
        <IconButton
          icon={ReportIcon}
          label="Report this meet"
          onPress={() => openReport('meet', meet.id)}
        />
      )}
      <IconButton icon={AddToCalendarIcon} label="Add to calendar" onPress={addToCalendar} />
      {(!meet.is_private || meet.join_code) && (
        <IconButton icon={ShareIcon} label="Share this meet" onPress={link.share} />
      )}
      {link.dialog}
      {asked && exporting.failure && (
        <Dialog title="Not added to your calendar" onClose={() => setAsked(false)}>
          <WriteFailure failure={exporting.failure} />
        </Dialog>
      )}
    </>
  );
}
