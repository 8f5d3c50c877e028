import { countUnreadNotices, listNotices, readNotices } from '@car-meet-map/contract/notices';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Loaded } from '../../session/feedback';
import { readOn, useReadPages } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { BellIcon } from '../../ui/icons';
import { List } from '../../ui/List';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { NoticeRow } from './NoticeRow';
import { openNotice } from './open-notice';

export function InboxScreen(): ReactNode {
  const [notices, focused] = [useReadPages(listNotices, {}), useIsFocused()];
  // The list is not read again, so what was new keeps its dot for this visit.
  const reading = useWrite(readNotices, { refreshes: [countUnreadNotices] });
  const markRead = useEffectEvent(() => {
    const [newest] = notices.data ?? [];
    const anyUnread = notices.data?.some(({ read }) => !read);
    if (newest && anyUnread) reading.send({ body: { newest_id: newest.id } });
  });
  useEffect(() => void (focused && markRead()), [focused, notices.dataUpdatedAt]);

  return (
    <Screen list title="Inbox" onBack={goBack}>
      <Loaded query={notices}>
        {(all) =>
          all.length === 0 ? (
            <StateMessage
              icon={BellIcon}
              title="Nothing new"
              body="Invitations, pings and changes to your meets land here."
            />
          ) : (
            <List
              entries={all}
              rowHeight={72}
              onEndReached={() => readOn(notices)}
              renderRow={(notice) => (
                <NoticeRow notice={notice} onPress={() => openNotice(notice.data)} />
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
