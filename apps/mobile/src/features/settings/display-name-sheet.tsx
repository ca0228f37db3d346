import { updateProfileEndpoint } from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../ui/controls/button';
import { FormField } from '../../ui/fields/form-field';
import { TextField } from '../../ui/fields/text-field';
import { Sheet } from '../../ui/layout/sheet';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Text } from '../../ui/text';
import { useAccount } from '../account/use-account';
import { useServerMutation } from '../account/use-server-query';
import { useSessionStore } from '../session/session-store';

export function DisplayNameSheet(): ReactNode {
  const { profile, token } = useAccount();
  const { updateSession } = useSessionStore();
  const form = useForm({
    resolver: valibotResolver(updateProfileEndpoint.request),
    defaultValues: { displayName: profile.displayName },
  });
  const closeAfterSave = useDiscardGuard(form.formState.isDirty);
  const update = useServerMutation(updateProfileEndpoint, async (newProfile) => {
    await updateSession(token, { profile: newProfile });
    closeAfterSave();
  });
  const submitForm = form.handleSubmit((values) => update.mutate(values));

  return (
    <Sheet
      title="Your name"
      icon={UserRound}
      footer={<Button label="Save" isLoading={update.isPending} onPress={submitForm} />}
    >
      <Text color="textMuted">
        {profile.role === 'consultant'
          ? 'Parents see it during a call and on your notes.'
          : 'Other caregivers see it on the entries you log.'}
      </Text>
      <FormField control={form.control} name="displayName">
        {(field) => (
          <TextField
            {...field}
            error={field.error ?? update.error?.message}
            label="Name"
            autoFocus
            autoComplete="given-name"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
        )}
      </FormField>
    </Sheet>
  );
}
