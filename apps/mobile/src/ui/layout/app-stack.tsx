import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { DialogOutlet } from '../feedback/dialog-outlet';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
};

/** A call can start while a sheet is open, and iOS would push an ordinary screen below that sheet. */
const CALL_OPTIONS: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  // "(account)" and "(parent)" hold stacks of their own, whose screens have the outlets.
  const isNestedStack = route.name.startsWith('(') && route.name !== '(tabs)';
  return isNestedStack ? children : <DialogOutlet>{children}</DialogOutlet>;
}

/** A stack without native headers, which presents every route under `sheets/` over the screen below. */
export function AppStack(): ReactNode {
  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
        ...(route.name === 'call' && CALL_OPTIONS),
      })}
    />
  );
}
