import { useServices } from '@baby-tracker/mobile/src/services/services';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DEV_CONSULTANT } from '../../dev-accounts';
import { devSettings } from '../dev-services';
import { PanelButton, PanelSection } from './panel-controls';
import { FAKE_SIGN_IN_CODE } from '../fakes/fake-auth-client';

const POLL_INTERVAL_MS = 1500;

async function fetchCodeText(serverUrl: string): Promise<string> {
  try {
    const response = await fetch(`${serverUrl}/dev/sign-in-code`);
    const { email, code } = (await response.json()) as { email: string; code: string | null };
    return code === null ? 'No code has been sent yet.' : `Latest code: ${code} for ${email}`;
  } catch {
    return `The dev server at ${serverUrl} is unreachable.`;
  }
}

export function SignInSection(): ReactNode {
  const serverUrl = useServices().server.url;
  const usesFakeAuth = useStore(devSettings, (settings) => settings.usesFakeAuth);
  const [codeText, setCodeText] = useState('');

  useEffect(() => {
    const interval = setInterval(
      () => void fetchCodeText(serverUrl).then(setCodeText),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [serverUrl]);

  const status = usesFakeAuth
    ? `Any address signs in with ${FAKE_SIGN_IN_CODE}.`
    : `${codeText}\nThe consultant is ${DEV_CONSULTANT.email}.`;
  return (
    <PanelSection title="Sign-in" status={status}>
      <PanelButton
        label="Fake AuthClient"
        isOn={usesFakeAuth}
        onPress={() => devSettings.setState({ usesFakeAuth: !usesFakeAuth })}
      />
    </PanelSection>
  );
}
