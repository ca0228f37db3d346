import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { DialogOutlet } from '../feedback/dialog-outlet';
import { ColorSchemeContext } from '../theme/theme';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
};

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

interface AppStackProps {
  /**
   * A route that is dark in both themes, with its dialogs, and also covers an open sheet. iOS would
   * push an ordinary screen below that sheet.
   */
  fullScreenRouteName?: string;
}

/** A stack without native headers, which presents every route under `sheets/` over the screen below. */
export function AppStack({ fullScreenRouteName }: AppStackProps): ReactNode {
  function renderScreen(routeName: string, content: ReactElement): ReactElement {
    // "(account)" and "(parent)" hold stacks of their own, whose screens have the outlets.
    if (routeName.startsWith('(') && routeName !== '(tabs)') {
      return content;
    }
    const screen = <DialogOutlet>{content}</DialogOutlet>;
    return routeName === fullScreenRouteName ? (
      <ColorSchemeContext value="dark">{screen}</ColorSchemeContext>
    ) : (
      screen
    );
  }

  return (
    <Stack
      screenLayout={({ route, children }) => renderScreen(route.name, children)}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
        ...(route.name === fullScreenRouteName && FULL_SCREEN_OPTIONS),
      })}
    />
  );
}
