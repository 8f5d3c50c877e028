import { deleteRoute, exportGpx, listRoutes, type Route } from '@car-meet-map/contract/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { saveFile } from '../../platform/files';
import { removeMap } from '../../platform/map/saved-maps';
import { Confirm } from '../../session/Confirm';
import { WriteFailure } from '../../session/feedback';
import { useShareLink } from '../../session/share-link';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { MoreIcon, ShareIcon } from '../../ui/icons';
import { goBack } from '../../ui/navigation';
import { openReport } from '../safety/report';

const fileNameOf = (title: string): string =>
  `${
    title
      .replace(/[\\/:*?"<>|.%#]+/g, ' ')
      .trim()
      .slice(0, 50) || 'route'
  }.gpx`;

export function RouteActions({ route, mine }: { route: Route; mine: boolean }): ReactNode {
  const [open, setOpen] = useState<'menu' | 'delete'>();
  const close = (): void => setOpen(undefined);
  const link = useShareLink(
    `/r/${route.id}`,
    route.visibility === 'friends' ? "Only the author's friends can open it." : undefined,
  );
  const input = { params: { routeId: route.id } };
  const exporting = useWrite(exportGpx, {
    onDone: (bytes) => saveFile(fileNameOf(route.title), exportGpx.download, bytes).then(close),
  });

  function edit(): void {
    close();
    router.push(`/route-builder/${route.id}`);
  }

  return (
    <>
      <IconButton icon={ShareIcon} label="Share this route" onPress={link.share} />
      <IconButton icon={MoreIcon} label="More about this route" onPress={() => setOpen('menu')} />
      {link.dialog}
      {open === 'menu' && (
        <Dialog title={route.title} onClose={close}>
          {mine && <Button label="Edit route" onPress={edit} />}
          <Button
            label="Export as GPX"
            busy={exporting.busy}
            onPress={() => exporting.send(input)}
          />
          <WriteFailure failure={exporting.failure} />
          {!mine && (
            <Button
              label="Report this route"
              onPress={() => (close(), openReport('route', route.id))}
            />
          )}
          {mine && <Button kind="danger" label="Delete route" onPress={() => setOpen('delete')} />}
        </Dialog>
      )}
      {open === 'delete' && (
        <Confirm
          title="Delete this route?"
          body="Its ratings go with it."
          label="Delete"
          endpoint={deleteRoute}
          input={input}
          refreshes={[listRoutes]}
          onDone={() => (goBack(), removeMap(route.id))}
          onClose={close}
        />
      )}
    </>
  );
}
