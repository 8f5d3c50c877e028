import { deleteComment, listComments, type Comment, type Meet } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../../session/Confirm';
import { Loaded } from '../../session/feedback';
import { readOn, useMe, useReadPages } from '../../session/queries';
import { AvatarButton } from '../../session/UserAvatar';
import { Button, IconButton } from '../../ui/Button';
import { useNow } from '../../ui/clock';
import { Dialog } from '../../ui/Dialog';
import { formatAge, joinFacts } from '../../ui/format';
import { MoreIcon, ReportIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { openReport } from '../safety/report';
import { isOn } from './wording';

const LATEST = { order: 'newest', limit: 30 };

/** The latest comments, in the order they were written. */
export function Comments({ meet }: { meet: Meet }): ReactNode {
  const comments = useReadPages(listComments, LATEST, { params: { meetId: meet.id } });
  const now = useNow();
  return (
    <Column gap={6} style={{ marginTop: 6 }}>
      <Text variant="section">Comments</Text>
      {comments.hasNextPage && (
        <Button
          compact
          label="Show earlier comments"
          busy={comments.isFetchingNextPage}
          onPress={() => readOn(comments)}
        />
      )}
      <Loaded query={comments}>
        {(newestFirst) =>
          newestFirst.length === 0 ? (
            <Text tone="quiet">
              {isOn(meet) ? 'None yet. Write the first.' : 'There were none.'}
            </Text>
          ) : (
            newestFirst
              .map((comment) => (
                <CommentRow key={comment.id} comment={comment} hostId={meet.host_id} now={now} />
              ))
              .reverse()
          )
        }
      </Loaded>
    </Column>
  );
}

interface RowProps {
  comment: Comment;
  hostId: string | null;
  now: number;
}

function CommentRow({ comment, hostId, now }: RowProps): ReactNode {
  const { id, meet_id, author, body, created_at } = comment;
  const { id: myId } = useMe();
  const [open, setOpen] = useState(false);
  const menu = {
    title: `Comment by ${author.username}`,
    body,
    onClose: (): void => setOpen(false),
  };
  const mayDelete = myId === author.id || myId === hostId;
  const report = myId !== author.id && (
    <Button
      icon={ReportIcon}
      label="Report this comment"
      onPress={() => (setOpen(false), openReport('comment', id))}
    />
  );
  return (
    <Row testID="comment" gap={6} style={{ alignItems: 'flex-start' }}>
      <AvatarButton
        label={`Open the profile of ${author.username}`}
        user={author}
        size={36}
        onPress={() => router.push(`/u/${author.id}`)}
      />
      <Column gap={0} grow style={{ paddingTop: 2 }}>
        <Text variant="small">
          <Text variant="label" style={{ fontSize: 15 }}>{`${author.username}  `}</Text>
          {joinFacts(author.id === hostId && 'Host', formatAge(created_at, now))}
        </Text>
        <Text selectable>{body}</Text>
      </Column>
      <IconButton
        plain
        icon={MoreIcon}
        label={`More about this comment by ${author.username}`}
        onPress={() => setOpen(true)}
      />
      {open && !mayDelete && <Dialog {...menu}>{report}</Dialog>}
      {open && mayDelete && (
        <Confirm
          {...menu}
          label="Delete comment"
          endpoint={deleteComment}
          input={{ params: { meetId: meet_id, commentId: id } }}
          refreshes={[listComments]}
        >
          {report}
        </Confirm>
      )}
    </Row>
  );
}
