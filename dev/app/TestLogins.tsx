import { Chip } from '@laneworth/mobile/src/components/ui/Chip';
import { layout, useSurfaces } from '@laneworth/mobile/src/components/ui/layout';
import { ErrorNotice } from '@laneworth/mobile/src/components/ui/Notice';
import { Text } from '@laneworth/mobile/src/components/ui/Text';
import { SPACE } from '@laneworth/mobile/src/constants/theme';
import { useAppServices } from '@laneworth/mobile/src/hooks/use-services';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mailboxCodeSchema, TEST_LOGINS } from '../test-logins';

/** One-tap sign-in through the real endpoints, with the code read from the mailbox stand-in. */
export function TestLogins(): ReactNode {
  const { session, http } = useAppServices();
  const signIn = useMutation({
    async mutationFn(email: string) {
      await session.requestCode(email);
      const { code } = await http.requestJson(mailboxCodeSchema, {
        url: '/dev/mailbox',
        params: { email },
      });
      await session.signIn({ email, code });
    },
  });
  return (
    <View style={[layout.tightStack, styles.panel, useSurfaces().topRule]}>
      <Text variant="badge" tone="muted" isCentered>
        Test logins (development only)
      </Text>
      <View style={styles.logins}>
        {TEST_LOGINS.map(({ label, email }) => (
          <Chip key={email} text={label} onPress={() => signIn.mutate(email)} />
        ))}
      </View>
      <ErrorNotice error={signIn.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACE.md },
  logins: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.sm },
});
