import { profileSchema } from '@floorcall/domain/users/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { playHaptic } from '../../components/haptics';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWritable } from '../../hooks/useIsWritable';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { saveProfile } from '../../stores/saveProfile';
import { useAccess, useIdentity } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';
import { DisplayNameField } from '../auth/CredentialFields';
import { SIGN_IN_METHODS } from '../auth/signInMethods';

export function ProfileScreen({ navigation }: RouteProps<'Profile'>): ReactNode {
  const { auth, userDocuments } = useServices();
  const identity = useIdentity();
  const { profile } = useAccess();
  const closeScreen = useClose();
  const isWritable = useIsWritable();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { displayName: profile.displayName },
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const saveName = useAction(
    async ({ displayName }: { displayName: string }) => {
      await saveProfile(userDocuments, identity, { displayName });
      await auth.updateDisplayName(displayName);
      playHaptic('success');
      allowLeaving();
      closeScreen();
      showToast({ message: 'Name saved' });
    },
    { errorDisplay: 'inline' },
  );
  const methods = auth.getSignInMethods();

  return (
    <FormScreen
      header={<BackHeader title="Profile" />}
      footer={
        <>
          <Notice message={saveName.errorMessage} />
          <Button
            label="Save"
            isLoading={saveName.isPending}
            isDisabled={!isWritable || !isDirty}
            onPress={form.handleSubmit(saveName.execute)}
          />
        </>
      }
    >
      <View style={styles.avatar}>
        <Avatar name={typedName.trim() || profile.displayName} size={88} />
      </View>
      <DisplayNameField control={form.control} name="displayName" enterKeyHint="done" />
      <SectionLabel label="Sign-in" />
      <ListGroup>
        {methods.map((method) => (
          <ListRow
            key={method}
            title={SIGN_IN_METHODS[method].label}
            subtitle={profile.email}
            leading={<IconTile icon={SIGN_IN_METHODS[method].icon} />}
          />
        ))}
        {methods.includes('password') && (
          <ListRow
            title="Change password"
            leading={<IconTile icon="key-outline" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.sm },
});
