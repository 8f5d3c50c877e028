import { deleteComment, listComments, type Comment, type Meet } from '@car-meet-map/contract/meets';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Confirm } from '../../session/Confirm';
import { Loaded } from '../../session/feedback';
import { readOn, useMe, useReadPages } from '../../session/queries';
import { AvatarButton } from '../../session/UserAvatar';
import { Button, IconButton } from '../../ui/Button';
import { useNow } from '../../ui/clock';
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
              {isOn(meet) ? 'None yet. Ask the host anything.' : 'There were none.'}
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
  const [deleting, setDeleting] = useState(false);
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
      {myId !== author.id && (
        <IconButton
          plain
          icon={ReportIcon}
          label={`Report this comment by ${author.username}`}
          onPress={() => openReport('comment', id)}
        />
      )}
      {(myId === author.id || myId === hostId) && (
        <IconButton
          plain
          icon={MoreIcon}
          label={`More about this comment by ${author.username}`}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <Confirm
          title="Delete this comment?"
          body={body}
          label="Delete comment"
          endpoint={deleteComment}
          input={{ params: { meetId: meet_id, commentId: id } }}
          refreshes={[listComments]}
          onClose={() => setDeleting(false)}
        />
      )}
    </Row>
  );
}
