import { getElapsedSeconds, SIGN_IN_CODE_LENGTH } from '@baby-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';

import { CodeField } from './code-field';
import type { ApiFailure } from '../../services/network';
import { useServices } from '../../services/services';
import { useClockValue } from '../../services/use-clock';
import { Halo } from '../../ui/art/halo';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { useOverlays } from '../../ui/feedback/overlays';
import { Icon } from '../../ui/icon';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useSessionStore } from '../session/session-store';

const RESEND_DELAY_SECONDS = 30;
const STORAGE_FAILURE_MESSAGE =
  'Your phone couldn’t remember this sign-in, so we may ask again. It may be out of space.';

function ResendButton({
  email,
  onFailure,
}: {
  email: string;
  onFailure: (failure: ApiFailure | null) => void;
}): ReactNode {
  const { authClient, clock } = useServices();
  const { showToast } = useOverlays();
  const [sentAt, setSentAt] = useState(clock.getNow);
  const remainingSeconds = useClockValue((now) =>
    Math.max(0, RESEND_DELAY_SECONDS - getElapsedSeconds(sentAt, now)),
  );

  async function resendCode(): Promise<void> {
    const result = await authClient.requestCode(email);
    onFailure(result.status === 'ok' ? null : result);
    if (result.status === 'ok') {
      setSentAt(clock.getNow());
      showToast({ message: 'A new code is on its way' });
    }
  }

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="plain"
      label={isWaiting ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      isDisabled={isWaiting}
      onPress={resendCode}
    />
  );
}

export function CodeScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { authClient } = useServices();
  const { saveSession } = useSessionStore();
  const { showToast } = useOverlays();
  const isCompact = useIsCompact();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function verifyCode(enteredCode: string): Promise<void> {
    setIsVerifying(true);
    const result = await authClient.verifyCode(email, enteredCode);
    if (result.status === 'ok') {
      await saveSession(result.data).catch(() =>
        showToast({ message: STORAGE_FAILURE_MESSAGE, isError: true }),
      );
      router.dismissTo('/');
      return;
    }
    setIsVerifying(false);
    setFailure(result);
    // A code that never reached the server is kept for a retry.
    if (result.status === 'refused') {
      setCode('');
    }
  }

  function handleCodeChange(newCode: string): void {
    if (isVerifying) {
      return;
    }
    setCode(newCode);
    setFailure(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      void verifyCode(newCode);
    }
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <Column align="center" gap={12} style={{ marginBottom: 12 }}>
        {!isCompact && (
          <Halo tone="feed" size={140}>
            <Icon glyph={Mail} size={36} color="feed" />
          </Halo>
        )}
        <Text variant="title" role="heading" align="center">
          Check your e-mail
        </Text>
        <Text color="textMuted" align="center" style={{ maxWidth: '100%' }}>
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
          <Text variant="label">{email}</Text>
        </Text>
      </Column>
      <CodeField
        value={code}
        onChange={handleCodeChange}
        error={failure?.status === 'refused' ? failure.message : undefined}
      />
      {failure?.status === 'unreachable' && <Notice tone="danger" message={failure.message} />}
      <ResendButton email={email} onFailure={setFailure} />
    </Screen>
  );
}
