import type { Upload } from '@car-meet-map/client/api';
import { useState } from 'react';
import { pickPhoto } from '../../platform/photos';
import type { Failure } from '../../session/writes';

const UNREADABLE: Failure = { message: "That file couldn't be opened as a photo. Choose another." };

/** Opens the picker and hands over the result, shrunk to `maxSide`. */
export function usePhotoChoice(
  maxSide: number,
  upload: (photo: Upload) => void,
): { choose(): void; failure?: Failure } {
  const [failure, setFailure] = useState<Failure>();
  return {
    failure,
    choose() {
      setFailure(undefined);
      pickPhoto(maxSide).then(
        (photo) => photo && upload(photo),
        () => setFailure(UNREADABLE),
      );
    },
  };
}
