import { useState, type ReactNode } from 'react';
import { shareLink } from '../platform/share';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { useServerConfig } from './queries';

interface ShareLink {
  url: string;
  share(): void;
  /** Render it: where there is no share sheet, it says that the link was copied. */
  dialog: ReactNode;
}

/** `note` says who will be able to open it. */
export function useShareLink(path: string, note?: string): ShareLink {
  const url = useServerConfig().public_url + path;
  const [copied, setCopied] = useState(false);
  return {
    url,
    share: () => void shareLink(url).then(setCopied),
    dialog: copied && (
      <Dialog title="Link copied" body={note} closeLabel="Done" onClose={() => setCopied(false)}>
        <Text selectable>{url}</Text>
      </Dialog>
    ),
  };
}
