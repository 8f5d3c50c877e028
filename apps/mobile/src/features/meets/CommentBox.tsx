import { listComments, postComment, type Meet } from '@car-meet-map/contract/meets';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { openDirections } from '../../platform/directions';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Field, submitter } from '../../ui/Field';
import { NavigateIcon, SendIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';

/** The meet's footer. Its button gives directions until there is a comment to post. */
export function CommentBox({ meet, onPosted }: { meet: Meet; onPosted(): void }): ReactNode {
  const form = useForm({ resolver: yupResolver(postComment.body), defaultValues: { body: '' } });
  const posting = useWrite(postComment, {
    form,
    refreshes: [listComments],
    onDone: () => (form.reset(), onPosted()),
  });
  const submit = submitter(form, (body) => posting.send({ params: { meetId: meet.id }, body }));
  const { isDirty } = form.formState;
  return (
    <>
      <WriteFailure failure={posting.failure} />
      <Row gap={10} style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <Field
            control={form.control}
            name="body"
            label="Add a comment"
            placeholder="Add a comment"
            bare
            readOnly={posting.busy}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        </Column>
        {isDirty ? (
          <Button
            kind="primary"
            icon={SendIcon}
            label="Post"
            busy={posting.busy}
            onPress={submit}
          />
        ) : (
          <Button
            kind="primary"
            icon={NavigateIcon}
            label="Directions"
            onPress={() => void openDirections(meet)}
          />
        )}
      </Row>
      <LeaveGuard unsaved={isDirty} />
    </>
  );
}
