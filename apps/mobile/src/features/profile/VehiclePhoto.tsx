import { Image, type ImageStyle } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useAccount } from '../../session/account';
import { useTheme } from '../../ui/theme';

interface Props {
  url: string;
  label: string;
  style: ImageStyle;
}

/** Fetched with the token and kept off the disk, since access to a garage can be taken away. */
export function VehiclePhoto({ url, label, style }: Props): ReactNode {
  const { api } = useAccount();
  const source = useMemo(() => ({ uri: api.url(url), headers: api.authHeaders }), [api, url]);
  const backgroundColor = useTheme().line;
  return (
    <Image
      source={source}
      cachePolicy="memory"
      alt={label}
      accessibilityLabel={label}
      style={[{ borderRadius: 11, backgroundColor }, style]}
    />
  );
}
