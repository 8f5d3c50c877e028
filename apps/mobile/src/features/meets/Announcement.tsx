import {
  announce,
  getMeet,
  MAX_ANNOUNCEMENT,
  seeAnnouncement,
  type Meet,
} from '@car-meet-map/contract/meets';
import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../session/account';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { useNow } from '../../ui/clock';
import { Dialog } from '../../ui/Dialog';
import { Field, submitter } from '../../ui/Field';
import { formatAge, joinFacts } from '../../ui/format';
import { AnnounceIcon } from '../../ui/icons';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describeSeen } from './wording';

export function Announcement({ meet }: { meet: Meet }): ReactNode {
  const { id: meetId, announcement, my_rsvp, rsvp_counts } = meet;
  const [{ api }, theme, now, focused] = [useAccount(), useTheme(), useNow(), useIsFocused()];

  const unseenSince =
    focused && my_rsvp !== 'none' && !announcement?.seen_by_me && announcement?.created_at;
  useEffect(() => {
    if (!unseenSince) return;
    // If this is lost, the next visit says it again.
    api
      .call(seeAnnouncement, { params: { meetId }, body: { created_at: unseenSince } })
      .catch(() => {});
  }, [api, meetId, unseenSince]);

  if (!announcement) return null;
  const { body, created_at, seen_count } = announcement;
  const source =
    seen_count === null ? 'From the host' : describeSeen(seen_count, rsvp_counts.going);
  return (
    <Card
      role="status"
      gap={10}
      style={{ flexDirection: 'row', backgroundColor: `${theme.accent}22` }}
    >
      <AnnounceIcon color={theme.accentText} size={20} />
      <Column gap={2} grow>
        <Text selectable variant="strong">
          {body}
        </Text>
        <Text variant="small">{joinFacts(source, formatAge(created_at, now))}</Text>
      </Column>
    </Card>
  );
}

interface DialogProps {
  meet: Meet;
  open: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that a stray tap beside it loses nothing. */
export function AnnounceDialog({ meet, open, onClose }: DialogProps): ReactNode {
  const form = useForm({
    resolver: yupResolver(announce.body),
    values: { body: meet.announcement?.body ?? '' },
  });
  const pinning = useWrite(announce, { form, refreshes: [getMeet], onDone: onClose });
  const send = (body: { body: string }): void =>
    pinning.send({ params: { meetId: meet.id }, body });
  if (!open) return null;
  return (
    <Dialog
      title="Tell your guests"
      body="It is pinned to the meet, and every guest is notified."
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="body"
        label="Announcement"
        limit={MAX_ANNOUNCEMENT}
        autoFocus
        lines={3}
      />
      <WriteFailure failure={pinning.failure} />
      <Button
        kind="primary"
        label="Pin and send"
        busy={pinning.busy}
        onPress={submitter(form, send)}
      />
      {meet.announcement && <Unpin meetId={meet.id} onDone={onClose} />}
    </Dialog>
  );
}

/** A write of its own, because Retry on the form's would send what is in the form. */
function Unpin({ meetId, onDone }: { meetId: string; onDone(): void }): ReactNode {
  const { send, busy, failure } = useWrite(announce, { refreshes: [getMeet], onDone });
  const unpin = (): void => send({ params: { meetId }, body: { body: '' } });
  return (
    <>
      <WriteFailure failure={failure} />
      <Button label="Unpin it" busy={busy} onPress={unpin} />
    </>
  );
}
