import { CODE_DIGITS, requestCode, verifyCode } from '@car-meet-map/contract/auth';
import { getConfig } from '@car-meet-map/contract/config';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useBackButton } from '../../platform/back-button';
import { WriteFailure } from '../../session/feedback';
import { useRead } from '../../session/queries';
import { keepToken } from '../../session/sign-in';
import { useWrite, type Failure } from '../../session/writes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Field, submitter, VERBATIM } from '../../ui/Field';
import { DemoIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FONTS } from '../../ui/theme';
import { Masthead } from './Masthead';

export function SignInScreen(): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({ resolver: yupResolver(requestCode.body), defaultValues: { email: '' } });
  const sending = useWrite(requestCode, {
    form,
    onDone: () => setSentTo(requestCode.body.cast(form.getValues()).email),
  });
  const submit = submitter(form, (body) => sending.send({ body }));

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <Screen
      footer={
        <Button kind="primary" label="Email me a code" busy={sending.busy} onPress={submit} />
      }
    >
      <Masthead />
      <Field
        control={form.control}
        name="email"
        label="Email"
        hint="New here? The same code creates your account."
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <SignInFailure failure={sending.failure} />
    </Screen>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const form = useForm({
    resolver: yupResolver(verifyCode.body),
    defaultValues: { email, code: '' },
  });
  const [resent, setResent] = useState(false);
  const verifying = useWrite(verifyCode, { form, onDone: ({ token }) => keepToken(token) });
  const resending = useWrite(requestCode, { onDone: () => setResent(true) });
  const submit = submitter(form, (body) => verifying.send({ body }));
  useBackButton(onBack);
  const localInbox = useRead(getConfig).data?.local_inbox;

  return (
    <Screen
      title="Check your email"
      onBack={onBack}
      footer={
        <>
          <Button
            kind="plain"
            label="Send a new code"
            busy={resending.busy}
            onPress={() => resending.send({ body: { email } })}
          />
          <Button kind="primary" label="Sign in" busy={verifying.busy} onPress={submit} />
        </>
      }
    >
      <Text tone="quiet" aria-live="polite">
        {`We sent a ${resent ? 'new ' : ''}${CODE_DIGITS}-digit code to ${email}.`}
      </Text>
      <Field
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        style={{
          fontFamily: FONTS.display,
          fontSize: 32,
          letterSpacing: 10,
          minHeight: 64,
          textAlign: 'center',
        }}
      />
      {localInbox && (
        <Banner
          icon={DemoIcon}
          title="This server sends no mail"
          body="Your code is in the terminal where it runs."
        />
      )}
      <SignInFailure failure={verifying.failure ?? resending.failure} />
    </Screen>
  );
}

function SignInFailure({ failure }: { failure?: Failure }): ReactNode {
  const message = `Can't sign in right now. ${failure?.message}`;
  return <WriteFailure failure={failure?.retry ? { ...failure, message } : failure} />;
}
