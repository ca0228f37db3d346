import { requestCodeEndpoint } from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../services/services';
import { MotherAndBaby } from '../../ui/art/mother-and-baby';
import { Button } from '../../ui/controls/button';
import { FormField } from '../../ui/fields/form-field';
import { EmailField } from '../../ui/fields/text-field';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Centered, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { useSession } from '../session/session-store';
import { LegalLinks } from '../subscription/text-links';

const ILLUSTRATION_HEIGHT_RATIOS = { regular: 0.36, compact: 0.28 };

export function WelcomeScreen(): ReactNode {
  const { authClient } = useServices();
  const expiredSession = useSession();
  const isCompact = useIsCompact();
  const illustrationSize =
    useWindowDimensions().height * ILLUSTRATION_HEIGHT_RATIOS[isCompact ? 'compact' : 'regular'];
  const form = useForm({
    resolver: valibotResolver(requestCodeEndpoint.request),
    defaultValues: { email: expiredSession?.profile.email ?? '' },
  });

  const sendCode = form.handleSubmit(async ({ email }) => {
    const result = await authClient.requestCode(email);
    if (result.status === 'ok') {
      router.navigate({ pathname: '/sign-in/code', params: { email } });
    } else {
      form.setError('email', { message: result.message });
    }
  });

  return (
    <Screen
      header={expiredSession && <StackHeader />}
      footer={
        <>
          <Button
            label="Send me a code"
            isLoading={form.formState.isSubmitting}
            onPress={sendCode}
          />
          <Row wraps justify="center">
            <Text variant="caption" color="textMuted">
              No password to remember.
            </Text>
            <LegalLinks />
          </Row>
        </>
      }
    >
      <Centered>
        <MotherAndBaby size={illustrationSize} />
      </Centered>
      <Text variant={isCompact ? 'title' : 'display'} role="heading" align="center">
        {expiredSession ? 'Welcome back' : 'Every feed,\nremembered for you'}
      </Text>
      <Text color="textMuted" align="center" style={{ marginBottom: isCompact ? 0 : 20 }}>
        {expiredSession
          ? 'Your entries are safe on this phone. Sign in again to back them up.'
          : 'Log with one hand, day or night, and reach a lactation consultant when you need one.'}
      </Text>
      <FormField control={form.control} name="email">
        {(field) => (
          <EmailField
            {...field}
            label="E-mail"
            autoComplete="email"
            onSubmitEditing={() => void sendCode()}
          />
        )}
      </FormField>
    </Screen>
  );
}
