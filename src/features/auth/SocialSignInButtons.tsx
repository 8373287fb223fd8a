import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/services';
import type { SocialProvider } from '../../services/socialSignIn';
import { spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import { SIGN_IN_METHODS } from './signInMethods';

export function SocialSignInButtons({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const styles = useStyles();
  const { auth, socialSignIn, userDocuments } = useServices();
  const signIn = useAction(
    async (provider: SocialProvider) => {
      const credential = await socialSignIn.requestCredential(provider);
      if (!credential) return;
      await userDocuments.saveProfile(await auth.signInWithSocialCredential(credential));
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" color="textSecondary">
          or
        </Text>
        <View style={styles.line} />
      </View>
      <Notice message={signIn.errorMessage} />
      {socialSignIn.providers.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${SIGN_IN_METHODS[provider].label}`}
          icon={SIGN_IN_METHODS[provider].icon}
          variant="secondary"
          isLoading={signIn.pendingInput === provider}
          isDisabled={isDisabled}
          onPress={() => signIn.execute(provider)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
