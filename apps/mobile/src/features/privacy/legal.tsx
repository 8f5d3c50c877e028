import { MIN_AGE } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useServerConfig } from '../../session/queries';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';

export function AgeAndTerms(): ReactNode {
  const terms = useServerConfig().terms_url ? ' and accept the terms' : '';
  return (
    <Column gap={0}>
      <Text variant="small" style={{ textAlign: 'center' }}>
        {`By continuing, you confirm that you are ${MIN_AGE} or older${terms}.`}
      </Text>
      <LegalLinks />
    </Column>
  );
}

/** The pages of whoever runs this server. */
export function LegalLinks(): ReactNode {
  const { terms_url, privacy_url } = useServerConfig();
  return (
    <Row gap={24} style={{ justifyContent: 'center' }}>
      {terms_url && <PageLink label="Terms of use" url={terms_url} />}
      {privacy_url && <PageLink label="Privacy policy" url={privacy_url} />}
    </Row>
  );
}

function PageLink({ label, url }: { label: string; url: string }): ReactNode {
  const { accentText } = useTheme();
  return (
    <Touchable
      role="link"
      label={label}
      style={{ minHeight: TOUCH, justifyContent: 'center' }}
      onPress={() => void Linking.openURL(url)}
    >
      <Text variant="label" style={{ color: accentText, textDecorationLine: 'underline' }}>
        {label}
      </Text>
    </Touchable>
  );
}
