import { ROLE_LABELS, ROLES, type Role } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../src/components/Text';
import { Touchable } from '../src/components/Touchable';
import { useAction } from '../src/hooks/useAction';
import { useServices } from '../src/services/services';
import { radii, sizes, spacing } from '../src/theme/layout';
import { createThemedStyles, useColors } from '../src/theme/useTheme';

import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

export function TestLoginPicker(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { auth } = useServices();
  const signIn = useAction((role: Role) =>
    auth.signInWithPassword(TEST_LOGINS[role].email, TEST_PASSWORD),
  );
  return (
    <View style={styles.picker}>
      <Text variant="label" color="textSecondary" isCentered>
        Test logins
      </Text>
      <View style={styles.row}>
        {ROLES.map((role) => (
          <Touchable
            key={role}
            aria-label={`${ROLE_LABELS[role]}, ${TEST_LOGINS[role].displayName}`}
            onPress={() => signIn.execute(role)}
            style={styles.login}
          >
            {signIn.pendingInput === role ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Text variant="captionStrong" color="accent">
                {ROLE_LABELS[role]}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    paddingTop: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs },
  login: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
