import { getMe, updateMe, type Visibility } from '@car-meet-map/contract/users';
import type { ReactNode } from 'react';
import { WriteFailure } from '../../session/feedback';
import { useMe } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { CheckIcon, FriendsIcon, GlobeIcon, HiddenIcon, type Icon } from '../../ui/icons';
import { Column, Touchable } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, themedStyles, useTheme } from '../../ui/theme';

const OPTIONS: [Visibility, Icon, label: string, meaning: string][] = [
  ['everyone', GlobeIcon, 'Everyone', 'Any driver sees your pin and garage.'],
  ['friends', FriendsIcon, 'Friends only', 'Only friends you have accepted see them.'],
  ['hidden', HiddenIcon, 'Hidden', 'No pin, and no position is kept.'],
];

interface Props {
  value?: Visibility;
  disabled?: boolean;
  onChange(value: Visibility): void;
}

export function VisibilityChoice({ value, disabled, onChange }: Props): ReactNode {
  const [theme, styles] = [useTheme(), useStyles()];
  return (
    <Column role="radiogroup" aria-label="Who sees my pin" gap={8}>
      {OPTIONS.map(([option, Icon, label, meaning]) => (
        <Touchable
          key={option}
          role="radio"
          label={`${label}. ${meaning}`}
          aria-checked={option === value}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          <Icon color={option === value ? theme.text : theme.quiet} size={22} />
          <Column gap={0} grow>
            <Text variant="strong">{label}</Text>
            <Text variant="small">{meaning}</Text>
          </Column>
          <CheckIcon color={option === value ? theme.text : 'transparent'} size={20} />
        </Touchable>
      ))}
    </Column>
  );
}

/** Shows only what the server has accepted: a driver must never look hidden while they are not. */
export function MyVisibility(): ReactNode {
  const saving = useWrite(updateMe, { refreshes: [getMe] });
  return (
    <>
      <VisibilityChoice
        value={useMe().visibility}
        disabled={saving.busy}
        onChange={(visibility) => saving.send({ body: { visibility } })}
      />
      <WriteFailure failure={saving.failure} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    paddingVertical: 11,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  chosen: { borderColor: theme.text },
}));
