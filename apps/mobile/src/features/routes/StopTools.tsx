import { metresBetween } from '@car-meet-map/contract/geometry';
import { importGpx, type ImportedGpx, type Stop } from '@car-meet-map/contract/routes';
import { useState, type ReactNode } from 'react';
import { pickFile } from '../../platform/files';
import { WriteFailure } from '../../session/feedback';
import { useUnits } from '../../session/units';
import { useWrite, type Failure } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ImportIcon, LoopIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { describeFit } from './wording';

const SAME_SPOT_M = 20;
const UNREADABLE: Failure = { message: "That file couldn't be opened. Choose another." };

interface Props {
  stops: Stop[];
  avoidMotorways: boolean;
  onAvoidMotorways(avoid: boolean): void;
  onAdd(stop: Stop): void;
  onImport(imported: ImportedGpx): void;
}

export function StopTools({
  stops,
  avoidMotorways,
  onAvoidMotorways,
  onAdd,
  onImport,
}: Props): ReactNode {
  const [fit, setFit] = useState<ImportedGpx['fit']>(null);
  const [unreadable, setUnreadable] = useState(false);
  const units = useUnits();
  const importing = useWrite(importGpx, {
    onDone(imported) {
      setFit(imported.fit);
      onImport(imported);
    },
  });
  const [first, last] = [stops[0], stops.at(-1)];
  const canLoop = first && last && metresBetween(first, last) > SAME_SPOT_M;

  function chooseFile(): void {
    setUnreadable(false);
    pickFile().then(
      (body) => body && importing.send({ body }),
      () => setUnreadable(true),
    );
  }

  return (
    <Column gap={6}>
      <Row gap={6} style={{ flexWrap: 'wrap' }}>
        <Chip
          role="checkbox"
          label="Avoid motorways"
          selected={avoidMotorways}
          onPress={() => onAvoidMotorways(!avoidMotorways)}
        />
        {canLoop && (
          <Button
            compact
            icon={LoopIcon}
            label="Loop back to the start"
            text="Loop"
            onPress={() => onAdd(first)}
          />
        )}
        <Button
          compact
          icon={ImportIcon}
          label="Import a GPX file"
          text="GPX"
          busy={importing.busy}
          onPress={chooseFile}
        />
      </Row>
      <WriteFailure failure={unreadable ? UNREADABLE : importing.failure} />
      {fit && (
        <Text role="status" variant="small">
          {describeFit(fit, units)}
        </Text>
      )}
    </Column>
  );
}
