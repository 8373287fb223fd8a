import { MAX_NOTE_LENGTH, type GuestFields } from '@floorcall/domain/guests/api';
import { parseGuestQuery } from '@floorcall/domain/guests/names';
import { getFullName } from '@floorcall/domain/guests/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { FetchedContent } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServerQuery } from '../../hooks/useFetch';
import type { RouteProps } from '../../navigation/routes';
import { useVenue } from '../../stores/sessionStore';

import { GuestProfileFields } from './GuestProfileFields';
import { GuestFormSkeleton } from './GuestSkeletons';
import { getRefusalMessages, useGuestForm } from './useGuestForm';
import { useLiveGuest } from './useLiveGuest';

interface GuestEditorProps {
  /** Absent for a new guest. */
  guestId?: string;
  initialFields: Partial<GuestFields>;
}

function GuestEditor({ guestId, initialFields }: GuestEditorProps): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useClose();
  const venueId = useVenue().id;
  const form = useGuestForm(initialFields);
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const createGuest = useCommand('createGuest', { errorDisplay: 'inline' });
  const updateGuest = useCommand('updateGuest', { errorDisplay: 'inline' });
  const command = guestId ? updateGuest : createGuest;
  const { memberNoMessage, formMessage } = getRefusalMessages(command.error);

  function openProfile(profileGuestId: string): void {
    navigation.dispatch(StackActions.replace('GuestProfile', { guestId: profileGuestId }));
  }

  async function submitNewGuest(fields: GuestFields): Promise<void> {
    const result = await createGuest.execute({ venueId, ...fields });
    if (!result) return;
    allowLeaving();
    openProfile(result.guestId);
    showToast({ message: `${getFullName(fields)} registered` });
  }

  /** Sends only the edited fields, which keeps a colleague's change to another field. */
  async function submitChanges(editedGuestId: string, fields: GuestFields): Promise<void> {
    const changes = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name as keyof GuestFields]),
    );
    if (isDirty && !(await updateGuest.execute({ venueId, guestId: editedGuestId, ...changes }))) {
      return;
    }
    allowLeaving();
    closeScreen();
    showToast({ message: 'Guest saved' });
  }

  const submitForm = form.handleSubmit((fields) =>
    guestId ? submitChanges(guestId, fields) : submitNewGuest(fields),
  );

  return (
    <FormScreen
      header={<BackHeader title={guestId ? 'Edit guest' : 'New guest'} />}
      footer={
        <>
          <Notice message={formMessage} />
          <Button label="Save guest" onPress={submitForm} {...command.buttonProps} />
        </>
      }
    >
      <GuestProfileFields
        form={form}
        memberNoMessage={memberNoMessage}
        editedGuestId={guestId}
        onSelectDuplicate={guestId ? undefined : (guest) => openProfile(guest.id)}
      />
      <FormTextField
        control={form.control}
        name="privateNote"
        label="Private note"
        hint="Encrypted. Dealers and players never see it."
        placeholder="Optional"
        multiline
        lengthLimit={MAX_NOTE_LENGTH}
      />
    </FormScreen>
  );
}

function ExistingGuestEditor({ guestId }: { guestId: string }): ReactNode {
  const { guest, fallback } = useLiveGuest(guestId, <GuestFormSkeleton />);
  const noteResult = useServerQuery('getGuestNote', { venueId: useVenue().id, guestId });
  // The form must not start from a cached note, nor close when a later refetch fails.
  const [note, setNote] = useState<typeof noteResult.data>();
  if (!note && noteResult.isFetchedAfterMount && noteResult.isSuccess) setNote(noteResult.data);
  if (!guest || !note) {
    return (
      <Screen header={<BackHeader title="Edit guest" />}>
        {guest ? (
          <FetchedContent result={{ ...noteResult, data: note }} skeleton={<GuestFormSkeleton />}>
            {() => null}
          </FetchedContent>
        ) : (
          fallback
        )}
      </Screen>
    );
  }
  const { firstName, lastName, memberNo, phone, birthDate } = guest;
  return (
    <GuestEditor
      guestId={guestId}
      initialFields={{ firstName, lastName, memberNo, phone: phone ?? '', birthDate, ...note }}
    />
  );
}

export function GuestEditorScreen({ route }: RouteProps<'GuestEditor'>): ReactNode {
  const { guestId, initialQuery = '' } = route.params ?? {};
  return guestId ? (
    <ExistingGuestEditor guestId={guestId} />
  ) : (
    <GuestEditor initialFields={parseGuestQuery(initialQuery)} />
  );
}
