import { listBlocks, unblockDriver, type BlockedDriver } from '@car-meet-map/contract/blocks';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { Confirm } from '../../session/Confirm';
import { Loaded } from '../../session/feedback';
import { useReadAll } from '../../session/queries';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { openReport } from './report';

export function BlockedDrivers(): ReactNode {
  const [chosen, setChosen] = useState<BlockedDriver>();
  return (
    <Loaded query={useReadAll(listBlocks)}>
      {(drivers) => (
        <>
          {drivers.length === 0 && (
            <Text tone="quiet">Nobody. You can block a driver from their profile.</Text>
          )}
          {drivers.map((driver) => (
            <Row key={driver.id} gap={4}>
              <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
                {driver.username}
              </Text>
              <Button
                compact
                kind="plain"
                label={`Report ${driver.username}`}
                text="Report"
                onPress={() => openReport('driver', driver.id)}
              />
              <Button
                compact
                label={`Unblock ${driver.username}`}
                text="Unblock"
                onPress={() => setChosen(driver)}
              />
            </Row>
          ))}
          {chosen && <UnblockDialog driver={chosen} onClose={() => setChosen(undefined)} />}
        </>
      )}
    </Loaded>
  );
}

function UnblockDialog({ driver, onClose }: { driver: BlockedDriver; onClose(): void }): ReactNode {
  const { queries } = useAccount();
  return (
    <Confirm
      title={`Unblock ${driver.username}?`}
      body="They will see what any other driver sees of you. You won't become friends again."
      label="Unblock"
      endpoint={unblockDriver}
      input={{ params: { userId: driver.id } }}
      onDone={() => queries.invalidateQueries()}
      onClose={onClose}
    />
  );
}
