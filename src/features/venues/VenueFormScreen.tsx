import { venueFieldsSchema } from '@floorcall/domain/venues/api';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { PickerField } from '../../components/PickerField';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/routes';
import { selectVenue } from '../../stores/sessionStore';

import { formatTimeZone } from './timeZones';
import { useDeviceTimeZone } from './useDeviceTimeZone';
import { VenueActivationSection } from './VenueActivationSection';

export function VenueFormScreen({ navigation, route }: RouteProps<'VenueForm'>): ReactNode {
  const { organizationId, venueId, timeZone: pickedTimeZone } = route.params;
  const organization = useOrganization(organizationId);
  const venue = organization.venues.find(({ id }) => id === venueId);
  const deviceTimeZone = useDeviceTimeZone()?.name;
  const createVenue = useCommand('createVenue', { errorDisplay: 'inline' });
  const updateVenue = useCommand('updateVenue', { errorDisplay: 'inline' });
  const command = venueId ? updateVenue : createVenue;
  const form = useForm({
    resolver: yupResolver(venueFieldsSchema),
    defaultValues: {
      name: venue?.name ?? '',
      timeZone: venue?.timeZone ?? deviceTimeZone ?? '',
      addressText: venue?.addressText ?? '',
    },
  });
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  useEffect(() => {
    if (pickedTimeZone)
      form.setValue('timeZone', pickedTimeZone, { shouldDirty: true, shouldValidate: true });
  }, [form, pickedTimeZone]);

  const submitForm = form.handleSubmit(async (fields) => {
    const result = await (venueId
      ? updateVenue.execute({ venueId, ...fields })
      : createVenue.execute({ organizationId, ...fields }));
    if (!result) return;
    allowLeaving();
    showToast({ message: `${fields.name} ${venueId ? 'saved' : 'added'}` });
    if (venueId) {
      navigation.goBack();
    } else {
      selectVenue(null);
      navigation.popToTop();
    }
  });

  function openTimeZonePicker(timeZone: string): void {
    Keyboard.dismiss();
    navigation.navigate('TimeZonePicker', { organizationId, venueId, timeZone });
  }

  return (
    <FormScreen
      header={
        <BackHeader title={venueId ? 'Edit venue' : 'New venue'} subtitle={organization.name} />
      }
      footer={
        <>
          <Notice message={command.errorMessage} />
          <Button
            label={venueId ? 'Save changes' : 'Create venue'}
            onPress={submitForm}
            isLoading={command.isPending}
            isDisabled={command.isDisabled || (venue !== undefined && !isDirty)}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Venue name"
        placeholder="e.g. North Room"
        autoFocus={!venueId}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('addressText')}
      />
      <FormTextField
        control={form.control}
        name="addressText"
        label="Address"
        placeholder="Optional"
        autoCapitalize="words"
        autoComplete="street-address"
        textContentType="fullStreetAddress"
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <PickerField
            label="Time zone"
            icon="globe-outline"
            valueText={field.value ? formatTimeZone(field.value) : null}
            hint="Every time on screen, and the 6:00 AM end of the day, follow it."
            errorMessage={fieldState.error?.message}
            onPress={() => openTimeZonePicker(field.value)}
          />
        )}
      />
      {venue && <VenueActivationSection venue={venue} />}
    </FormScreen>
  );
}
