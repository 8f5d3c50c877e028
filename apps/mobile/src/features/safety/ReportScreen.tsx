import {
  MAX_REPORT_DETAILS,
  REPORT_KINDS,
  reportInput,
  sendReport,
  type ReportKind,
  type ReportReason,
} from '@car-meet-map/contract/reports';
import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { ChipChoice } from '../../ui/ChipChoice';
import { Field, submitter } from '../../ui/Field';
import { CheckIcon } from '../../ui/icons';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StateMessage } from '../../ui/StateMessage';
import { ErrorText, Text } from '../../ui/Text';
import { NotFoundScreen } from '../shell/NotFoundScreen';

const REASONS: [ReportReason, string][] = [
  ['harassment', 'Harassment or stalking'],
  ['danger', 'Racing or danger'],
  ['privacy', "Exposes someone's privacy"],
  ['spam', 'Spam or a scam'],
  ['other', 'Something else'],
];

const complaint = reportInput.pick(['reason', 'details']);

export function ReportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; id?: string }>();
  const kind = REPORT_KINDS.find((each) => each === params.kind);
  const [sent, setSent] = useState(false);
  if (!kind || !params.id) return <NotFoundScreen />;
  if (!sent) return <ReportForm kind={kind} targetId={params.id} onSent={() => setSent(true)} />;
  return (
    <Screen footer={<Button kind="primary" label="Done" onPress={goBack} />}>
      <StateMessage
        icon={CheckIcon}
        title="Report sent"
        body="It is with the people who run this server. To see nothing more of a driver, block them from their profile."
      />
    </Screen>
  );
}

function ReportForm(props: { kind: ReportKind; targetId: string; onSent(): void }): ReactNode {
  const { kind, targetId, onSent } = props;
  const form = useForm({ resolver: yupResolver(complaint), defaultValues: { details: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const sending = useWrite(sendReport, { form, onDone: onSent });
  const submit = submitter(form, (chosen) =>
    sending.send({ body: { ...chosen, kind, target_id: targetId } }),
  );
  return (
    <Screen
      title={`Report this ${kind}`}
      onBack={goBack}
      footer={
        <>
          <WriteFailure failure={sending.failure} />
          <Button kind="primary" label="Send report" busy={sending.busy} onPress={submit} />
        </>
      }
    >
      <Text tone="quiet">
        Only the people who run this server see it. If someone is in danger now, call the emergency
        services.
      </Text>
      <Section title="What is wrong?">
        <ChipChoice
          label="What is wrong?"
          options={REASONS}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
        <ErrorText>{reason.fieldState.error?.message}</ErrorText>
      </Section>
      <Field
        control={form.control}
        name="details"
        label="What happened? (optional)"
        limit={MAX_REPORT_DETAILS}
        lines={4}
      />
      <LeaveGuard unsaved={Boolean(form.formState.dirtyFields.details)} />
    </Screen>
  );
}
