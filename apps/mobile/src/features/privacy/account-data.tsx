import { deleteMe, exportMyData } from '@car-meet-map/contract/account-data';
import { useState, type ReactNode } from 'react';
import { saveFile } from '../../platform/files';
import { useAccount } from '../../session/account';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DownloadIcon } from '../../ui/icons';

export function DownloadDataButton(): ReactNode {
  const exporting = useWrite(exportMyData, {
    onDone: (bytes) => saveFile('car-meet-map-data.zip', exportMyData.download, bytes),
  });
  return (
    <>
      <Button
        icon={DownloadIcon}
        label="Download my data"
        busy={exporting.busy}
        onPress={() => exporting.send({})}
      />
      <WriteFailure failure={exporting.failure} />
    </>
  );
}

export function DeleteAccountButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  const { username } = useMe();
  const deleting = useWrite(deleteMe, { onDone: useAccount().forget });
  return (
    <>
      <Button kind="danger" label="Delete my account" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={`Delete ${username}?`}
          body="Your profile, garage, photos, friends, routes, comments and last position are erased, and meets you host are cancelled. This can't be undone."
          closeLabel="Keep my account"
          onClose={() => setAsking(false)}
        >
          <DownloadDataButton />
          <WriteFailure failure={deleting.failure} />
          <Button
            kind="danger"
            label="Delete for good"
            busy={deleting.busy}
            onPress={() => deleting.send({})}
          />
        </Dialog>
      )}
    </>
  );
}
