import { joinMeet } from '@car-meet-map/contract/meets';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Field, submitter, VERBATIM } from '../../ui/Field';
import { KeyIcon } from '../../ui/icons';
import { RADIUS } from '../../ui/theme';
import { MEETS } from './reads';

export function JoinField(): ReactNode {
  const form = useForm({
    resolver: yupResolver(joinMeet.body),
    defaultValues: { code: '' },
  });
  const joining = useWrite(joinMeet, {
    form,
    refreshes: MEETS,
    onDone({ id }) {
      form.reset();
      router.push(`/m/${id}`);
    },
  });
  const submit = submitter(form, (body) => joining.send({ body }));
  return (
    <>
      <Field
        control={form.control}
        name="code"
        label="Join with code"
        placeholder="Join with code"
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
