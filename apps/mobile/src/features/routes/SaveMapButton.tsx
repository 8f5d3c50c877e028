import { packAround } from '@car-meet-map/client/map-pack';
import { fromPosition } from '@car-meet-map/contract/paths';
import type { Route } from '@car-meet-map/contract/routes';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { canSaveMaps, isMapSaved, removeMap, saveMap } from '../../platform/map/saved-maps';
import { useIsOnline } from '../../session/account';
import { WriteFailure } from '../../session/feedback';
import { useMapStyle } from '../../session/map-style';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DownloadIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';

export function SaveMapButton({ route }: { route: Route }): ReactNode {
  const [style, online] = [useMapStyle(), useIsOnline()];
  const [progress, setProgress] = useState(0);
  const pack = packAround([...route.stops, ...(route.path?.coordinates ?? []).map(fromPosition)]);
  const name = route.id;

  const enabled = canSaveMaps(style);
  const saved = useQuery({
    queryKey: ['saved map', name, pack],
    queryFn: () => isMapSaved(name, pack),
    enabled,
  });
  const onSettled = (): Promise<unknown> => saved.refetch();
  const removing = useMutation({ mutationFn: () => removeMap(name), onSettled });
  const saving = useMutation({
    mutationFn: () => (setProgress(0), saveMap(name, style, pack, setProgress)),
    onSettled,
  });

  if (!enabled || saved.isPending) return null;
  if (saving.isPending) {
    const body = `${Math.round(progress * 100)}%`;
    return <Banner icon={DownloadIcon} title="Saving the map" body={body} />;
  }
  if (saved.data) {
    const action = { label: 'Remove', onPress: (): void => removing.mutate() };
    return (
      <Banner
        icon={DownloadIcon}
        title="Map saved"
        body="It works without signal."
        action={action}
      />
    );
  }
  const save = (): void => saving.mutate();
  const message = online
    ? "The map wasn't saved. Check your signal and free space."
    : "You're offline.";
  return (
    <Column gap={8}>
      <Button icon={DownloadIcon} label="Save map for this route" onPress={save} />
      {saving.isError && <WriteFailure failure={{ message, retry: save }} />}
    </Column>
  );
}
