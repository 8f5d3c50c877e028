import type { joinCruise } from '@car-meet-map/contract/cruises';
import type { Endpoint } from '@car-meet-map/contract/endpoint';
import { joinMeet } from '@car-meet-map/contract/meets';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Field, submitter, VERBATIM } from '../ui/Field';
import { KeyIcon } from '../ui/icons';
import { RADIUS } from '../ui/theme';
import { WriteFailure } from './feedback';
import { useWrite } from './writes';

interface Props {
  label: string;
  endpoint: typeof joinMeet | typeof joinCruise;
  refreshes: Endpoint[];
  onJoined(joined: { id: string }): void;
}

export function JoinField({ label, endpoint, refreshes, onJoined }: Props): ReactNode {
  const form = useForm({
    resolver: yupResolver(joinMeet.body),
    defaultValues: { code: '' },
  });
  const joining = useWrite(endpoint, {
    form,
    refreshes,
    onDone(joined) {
      form.reset();
      onJoined(joined);
    },
  });
  const submit = submitter(form, (body) => joining.send({ body }));
  return (
    <>
      <Field
        control={form.control}
        name="code"
        label={label}
        placeholder={label}
        icon={KeyIcon}
        enterKeyHint="go"
        onSubmitEditing={submit}
        accessory={
          form.formState.isDirty && (
            <Button
              compact
              label="Join"
              busy={joining.busy}
              onPress={submit}
              style={{ borderRadius: RADIUS - 3 }}
            />
          )
        }
        {...VERBATIM}
        autoCapitalize="characters"
      />
      <WriteFailure failure={joining.failure} />
    </>
  );
}
