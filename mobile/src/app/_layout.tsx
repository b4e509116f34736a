import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useAccessLevel } from '../hooks/use-account';
import { usePalette } from '../hooks/use-theme';
import { ACCESS_ROUTE_NAMES } from '../lib/routes';

export { RootErrorBoundary as ErrorBoundary } from '../screens/FailureScreen';

/** The access gate: only the route of the user's access level exists, for deep links too. */
export default function RootLayout(): ReactNode {
  const accessLevel = useAccessLevel();
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        {Object.entries(ACCESS_ROUTE_NAMES).map(([level, name]) => (
          <Stack.Protected key={level} guard={level === accessLevel}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </ThemeProvider>
  );
}
