import type { PushPayload } from '@car-meet-map/contract/notices';
import { router } from 'expo-router';

/** For a tap on a push, a banner or a row of the inbox. */
export function openNotice({ meet_id, code }: PushPayload['data']): void {
  if (meet_id) router.push({ pathname: '/m/[id]', params: { id: meet_id, ...(code && { code }) } });
  else router.navigate('/friends');
}
