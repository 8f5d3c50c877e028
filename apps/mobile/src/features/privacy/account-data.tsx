import { deleteMe, exportMyData } from '@car-meet-map/contract/account-data';
import { useState, type ReactNode } from 'react';
import { saveFile } from '../../platform/files';
import { useAccount } from '../../session/account';
import { Confirm } from '../../session/Confirm';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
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
  const { forget } = useAccount();
  return (
    <>
      <Button kind="danger" label="Delete my account" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={`Delete ${username}?`}
          body="Your profile, garage, photos, friends, routes, comments and last position are erased, and meets you host are cancelled. This can't be undone."
          label="Delete for good"
          closeLabel="Keep my account"
          endpoint={deleteMe}
          input={{}}
          onDone={forget}
          onClose={() => setAsking(false)}
        >
          <DownloadDataButton />
        </Confirm>
      )}
    </>
  );
}
