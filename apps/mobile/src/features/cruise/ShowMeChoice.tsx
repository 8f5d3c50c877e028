import { setCruiseSharing, type Cruise } from '@car-meet-map/contract/cruises';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { CheckIcon } from '../../ui/icons';
import { Column, Row, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles, TOUCH, useTheme } from '../../ui/theme';
import { CRUISES } from './reads';

const LABEL = 'Show me to everyone in this cruise';

interface Props {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The choice is only for a friends-only driver. The others are told who will see them. */
export function ShowMeChoice({ value, disabled, onChange }: Props): ReactNode {
  const [{ visibility }, styles, theme] = [useMe(), useStyles(), useTheme()];
  if (visibility === 'hidden') {
    return <Text variant="small">You are hidden, so you follow along unseen.</Text>;
  }
  if (visibility === 'everyone') {
    return <Text variant="small">While you are live, everyone can see you.</Text>;
  }
  return (
    <Touchable
      role="checkbox"
      label={LABEL}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row style={{ minHeight: TOUCH }}>
        <Column style={[styles.box, value && styles.ticked]}>
          {value && <CheckIcon color={theme.background} size={18} strokeWidth={3} />}
        </Column>
        <Column gap={0} grow>
          <Text variant="strong">{LABEL}</Text>
          <Text variant="small">
            {value
              ? 'Only here, and until you leave or arrive.'
              : 'Otherwise only friends see you.'}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

/** Shows only what the server has accepted. */
export function MyCruiseSharing({ cruise }: { cruise: Cruise }): ReactNode {
  const saving = useWrite(setCruiseSharing, { refreshes: CRUISES });
  return (
    <>
      <ShowMeChoice
        value={cruise.show_to_members}
        disabled={saving.busy}
        onChange={(show_to_members) =>
          saving.send({ params: { cruiseId: cruise.id }, body: { show_to_members } })
        }
      />
      <WriteFailure failure={saving.failure} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: theme.quiet,
  },
  ticked: { borderColor: theme.text, backgroundColor: theme.text },
}));
