import { listPings, MAX_PING_MESSAGE, sendPing } from '@car-meet-map/contract/pings';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { WriteFailure } from '../../session/feedback';
import { useReadAll } from '../../session/queries';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Field, submitter } from '../../ui/Field';
import { PingIcon } from '../../ui/icons';
import { Card, Column } from '../../ui/layout';
import { usePushRequest } from '../notices/push-registration';
import { PingCard } from './PingCard';

const PINGS_SHOWN = 5;

/** The button that sends a ping, over the pings of the last few hours. */
export function PingCrew(): ReactNode {
  const [writing, setWriting] = useState(false);
  const [pings, requestPush] = [useReadAll(listPings).data ?? [], usePushRequest()];
  // Kept out here, so that closing the dialog loses nothing.
  const form = useForm({ resolver: yupResolver(sendPing.body), defaultValues: { message: '' } });
  const sending = useWrite(sendPing, {
    form,
    refreshes: [listPings],
    onDone() {
      form.reset();
      setWriting(false);
      requestPush();
    },
  });
  const submit = submitter(form, (body) => sending.send({ body }));

  return (
    <Column gap={8} style={{ paddingTop: 10 }}>
      <Button kind="primary" icon={PingIcon} label="Ping crew" onPress={() => setWriting(true)} />
      {pings.slice(0, PINGS_SHOWN).map((ping) => (
        <Card key={ping.id}>
          <PingCard ping={ping} />
        </Card>
      ))}
      {writing && (
        <Dialog
          title="Ping crew"
          body="All your friends hear that you're heading out. It doesn't say where you are."
          onClose={() => setWriting(false)}
        >
          <Field
            control={form.control}
            name="message"
            label="Message (optional)"
            placeholder="Harbour in 20?"
            limit={MAX_PING_MESSAGE}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          <WriteFailure failure={sending.failure} />
          <Button kind="primary" label="Send ping" busy={sending.busy} onPress={submit} />
        </Dialog>
      )}
    </Column>
  );
}
