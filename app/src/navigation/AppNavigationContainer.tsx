import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useColors, useIsDark } from '../theme/use-colors';

const APP_NAME = 'Tuckloft';

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME,
};

interface AppNavigationContainerProps<ParamList extends object> {
  linking: LinkingOptions<ParamList>;
  children: ReactNode;
}

export function AppNavigationContainer<ParamList extends object>({
  linking,
  children,
}: AppNavigationContainerProps<ParamList>) {
  const colors = useColors();
  const isDark = useIsDark();
  const theme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      {children}
    </NavigationContainer>
  );
}
