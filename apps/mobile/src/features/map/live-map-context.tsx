import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../session/account';
import { usePresence } from '../presence/presence-context';
import { LiveMap, type Choices } from './live-map';

const LiveMapContext = createContext<LiveMap | null>(null);

export function LiveMapProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ socket }, presence] = [useAccount(), usePresence()];
  const [liveMap] = useState(() => new LiveMap(socket, presence));
  useEffect(() => liveMap.listen(), [liveMap]);
  return <LiveMapContext value={liveMap}>{children}</LiveMapContext>;
}

export function useLiveMap(): LiveMap {
  return use(LiveMapContext) as LiveMap;
}

export function useMapChoice<Part>(select: (choices: Choices) => Part): Part {
  return useStore(useLiveMap().choices, select);
}
