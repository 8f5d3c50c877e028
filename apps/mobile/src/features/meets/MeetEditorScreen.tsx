import {
  createMeet,
  MAX_DESCRIPTION,
  NOW,
  updateMeet,
  type Meet,
} from '@car-meet-map/contract/meets';
import { MAX_TITLE } from '@car-meet-map/contract/routes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button } from '../../ui/Button';
import { useNow } from '../../ui/clock';
import { Field, submitter } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { ErrorText, Text } from '../../ui/Text';
import { usePushRequest } from '../notices/push-registration';
import { PlaceSearch } from '../places/PlaceSearch';
import { useZoneWarning } from '../privacy/zone-warning';
import { timesToSend } from './draft-times';
import { useMeetForm } from './meet-form';
import { useMeetPlace } from './meet-place';
import { AudienceChoice, RouteChoice, TypesChoice } from './MeetChoices';
import { MEETS } from './reads';
import { SpotMap } from './SpotMap';
import { TimeFields } from './TimeFields';
import { WithMeet } from './WithMeet';
import { describeAudience } from './wording';

export function MeetEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <Editor /> : <WithMeet>{(meet) => <Editor meet={meet} />}</WithMeet>;
}

function Editor({ meet }: { meet?: Meet }): ReactNode {
  const [form, place, now, requestPush] = [
    useMeetForm(meet),
    useMeetPlace(meet),
    useNow(),
    usePushRequest(),
  ];
  const isPrivate = useWatch({ control: form.control, name: 'is_private' }) ?? false;
  const [savedId, setSavedId] = useState<string>();

  const options = {
    form,
    refreshes: MEETS,
    onDone({ id }: Meet): void {
      setSavedId(id);
      requestPush();
    },
  };
  const [creating, updating] = [useWrite(createMeet, options), useWrite(updateMeet, options)];
  const { busy, failure } = meet ? updating : creating;
  const zoneWarning = useZoneWarning('meet');
  const showsPlaceAnew = !meet || place.changed || (meet.is_private && !isPrivate);
  const submit = submitter(form, ({ starts_at, ends_at, ...details }) => {
    const times = timesToSend({ starts_at, ends_at }, place.zone, now, meet);
    const body = { ...details, ...place.fields, ...times };
    zoneWarning.check(showsPlaceAnew ? [place.spot] : [], () => {
      if (meet) updating.send({ params: { meetId: meet.id }, body });
      else creating.send({ body: { ...body, starts_at: starts_at ?? NOW } });
    });
  });

  const { isDirty, errors } = form.formState;
  return (
    <Screen
      onBack={goBack}
      hero={<SpotMap spot={place.spot} label="Meet" fitKey={place.fitKey} onMapPress={place.tap} />}
      footer={
        <>
          <Text variant="small" aria-live="polite">
            {describeAudience(isPrivate, place.label)}
          </Text>
          {Object.keys(errors).length > 0 && (
            <ErrorText>Not saved: see the marked field.</ErrorText>
          )}
          <WriteFailure failure={failure} />
          <Button
            kind="primary"
            label={meet ? 'Save changes' : 'Create meet'}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <Column style={{ marginTop: 8 }}>
        <Field
          control={form.control}
          name="title"
          label="Title"
          placeholder="Friday Night JDM"
          limit={MAX_TITLE}
        />
        <PlaceSearch
          label="Search a place, or tap the map"
          near={place.spot}
          onChoose={place.find}
        />
      </Column>
      <TimeFields form={form} zone={place.zone} meet={meet} />
      <AudienceChoice form={form} />
      <TypesChoice form={form} />
      <RouteChoice form={form} />
      <Field
        control={form.control}
        name="description"
        label="Description"
        limit={MAX_DESCRIPTION}
        lines={4}
      />
      {zoneWarning.dialog}
      <LeaveGuard
        unsaved={isDirty || place.changed}
        finished={savedId !== undefined}
        onFinished={meet ? goBack : () => router.replace(`/m/${savedId}`)}
      />
    </Screen>
  );
}
