import { deleteRoute, exportGpx, listRoutes, type Route } from '@car-meet-map/contract/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { saveFile } from '../../platform/files';
import { removeMap } from '../../platform/map/saved-maps';
import { shareLink } from '../../platform/share';
import { WriteFailure } from '../../session/feedback';
import { useServerConfig } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { MoreIcon, ShareIcon } from '../../ui/icons';
import { goBack } from '../../ui/navigation';
import { Text } from '../../ui/Text';
import { openReport } from '../safety/report';

const fileNameOf = (title: string): string =>
  `${
    title
      .replace(/[\\/:*?"<>|.%#]+/g, ' ')
      .trim()
      .slice(0, 50) || 'route'
  }.gpx`;

export function RouteActions({ route, mine }: { route: Route; mine: boolean }): ReactNode {
  const [open, setOpen] = useState<'menu' | 'copied' | 'delete'>();
  const close = (): void => setOpen(undefined);
  const link = `${useServerConfig().public_url}/r/${route.id}`;
  const input = { params: { routeId: route.id } };
  const exporting = useWrite(exportGpx, {
    onDone: (bytes) => saveFile(fileNameOf(route.title), exportGpx.download, bytes).then(close),
  });
  const deleting = useWrite(deleteRoute, {
    refreshes: [listRoutes],
    onDone: () => (close(), goBack(), removeMap(route.id)),
  });

  function edit(): void {
    close();
    router.push(`/route-builder/${route.id}`);
  }

  return (
    <>
      <IconButton
        icon={ShareIcon}
        label="Share this route"
        onPress={() => void shareLink(link).then((copied) => copied && setOpen('copied'))}
      />
      <IconButton icon={MoreIcon} label="More about this route" onPress={() => setOpen('menu')} />
      {open === 'copied' && (
        <Dialog
          title="Link copied"
          body={
            route.visibility === 'friends' ? "Only the author's friends can open it." : undefined
          }
          closeLabel="Done"
          onClose={close}
        >
          <Text selectable>{link}</Text>
        </Dialog>
      )}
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
        <Dialog title="Delete this route?" body="Its ratings go with it." onClose={close}>
          <WriteFailure failure={deleting.failure} />
          <Button
            kind="danger"
            label="Delete"
            busy={deleting.busy}
            onPress={() => deleting.send(input)}
          />
        </Dialog>
      )}
    </>
  );
}
