import { AVATAR_PIXELS, deleteAvatar, putAvatar } from '@car-meet-map/contract/photos';
import { getMe, type Me } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { UserAvatar } from '../../session/UserAvatar';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { CameraIcon, CloseIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { usePhotoChoice } from './photo-choice';

/** The server crops to a square, so a long photo needs room to spare. */
const UPLOAD_PIXELS = AVATAR_PIXELS * 2;

export function AvatarEditor({ user }: { user: Me }): ReactNode {
  const params = { userId: user.id };
  const uploading = useWrite(putAvatar, { refreshes: [getMe] });
  const removing = useWrite(deleteAvatar, { refreshes: [getMe] });
  const picker = usePhotoChoice(UPLOAD_PIXELS, (body) => uploading.send({ params, body }));
  return (
    <Column>
      <Row>
        <UserAvatar user={user} size={84} />
        <Button
          compact
          icon={CameraIcon}
          label={user.photo_url ? 'Change photo' : 'Add a photo'}
          busy={uploading.busy}
          onPress={picker.choose}
        />
        {user.photo_url && (
          <IconButton
            plain
            icon={CloseIcon}
            label="Remove my photo"
            onPress={() => removing.send({ params })}
          />
        )}
      </Row>
      <WriteFailure failure={picker.failure ?? uploading.failure ?? removing.failure} />
    </Column>
  );
}
