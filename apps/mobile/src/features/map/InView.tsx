import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { MeetCard } from '../meets/MeetCard';
import { DriverList } from './DriverList';
import { useMeetsInView } from './meets-in-view';

const MAX_MEETS = 20;

/** All that the map shows, as a list. */
export function InView(): ReactNode {
  return (
    <Column gap={0}>
      {useMeetsInView()
        .slice(0, MAX_MEETS)
        .map((meet) => (
          <MeetCard key={meet.id} meet={meet} />
        ))}
      <DriverList />
    </Column>
  );
}
