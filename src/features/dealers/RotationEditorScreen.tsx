import { rotationFieldsSchema } from '@floorcall/domain/dealers/api';
import { suggestRotationName } from '@floorcall/domain/dealers/rotations';
import type { Rotation } from '@floorcall/domain/dealers/types';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { RotationStepList } from './RotationStepList';
import { RotationStepOptions } from './RotationStepOptions';

type RotationFields = Pick<Rotation, 'name' | 'steps'>;

/** Leaves out removed tables, which cannot be saved again. */
function getDefaultFields(rotationId: string | undefined): RotationFields {
  const { rotations, tables } = useFloorStore.getState();
  const rotation = rotationId ? rotations.get(rotationId) : undefined;
  return {
    name: rotation?.name ?? suggestRotationName([...rotations.values()]),
    steps: rotation?.steps.filter(({ type, id }) => type === 'break' || tables.has(id)) ?? [],
  };
}

export function RotationEditorScreen({ route }: RouteProps<'RotationEditor'>): ReactNode {
  const rotationId = route.params?.rotationId;
  const { id: venueId, settings } = useVenue();
  const closeScreen = useClose();
  const requestConfirmation = useConfirm();
  const saveRotation = useCommand('saveRotation', { errorDisplay: 'inline' });
  const deleteRotation = useCommand('deleteRotation', { errorDisplay: 'inline' });
  const [defaultValues] = useState(() => getDefaultFields(rotationId));
  const form = useForm<RotationFields>({
    resolver: yupResolver(rotationFieldsSchema),
    defaultValues,
  });
  const { field: stepsField, fieldState: stepsState } = useController({
    control: form.control,
    name: 'steps',
  });
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function finishEditing(message: string): void {
    allowLeaving();
    closeScreen();
    showToast({ message });
  }

  const submitForm = form.handleSubmit(async (fields) => {
    if (await saveRotation.execute({ venueId, rotationId, ...fields }))
      finishEditing(`${fields.name} saved`);
  });

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${defaultValues.name}?`,
      message: 'Its dealers stay where they are, and no longer move with a push.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteRotation.execute({ venueId, rotationId: id }))) {
      finishEditing(`${defaultValues.name} deleted`);
    }
  }

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      header={
        <BackHeader
          title={rotationId ? 'Edit rotation' : 'New rotation'}
          subtitle={`A down lasts ${settings.assignmentDurationMinutes} min`}
          actions={
            rotationId && (
              <IconButton
                icon="trash-outline"
                label="Delete rotation"
                variant="danger"
                onPress={() => confirmDeletion(rotationId)}
                {...deleteRotation.buttonProps}
              />
            )
          }
        />
      }
      footer={
        <>
          <Notice
            message={
              stepsState.error?.message ?? saveRotation.errorMessage ?? deleteRotation.errorMessage
            }
          />
          <Button label="Save rotation" onPress={submitForm} {...saveRotation.buttonProps} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <RotationStepOptions
        rotationId={rotationId}
        steps={stepsField.value}
        onChange={stepsField.onChange}
      />
      <RotationStepList
        scrollViewRef={scrollViewRef}
        rotationId={rotationId}
        steps={stepsField.value}
        onChange={stepsField.onChange}
      />
    </FormScreen>
  );
}
