import { inviteCaregiverEndpoint } from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useFamilyUpdate } from './use-family';
import { Button } from '../../ui/controls/button';
import { FormField } from '../../ui/fields/form-field';
import { EmailField } from '../../ui/fields/text-field';
import { Sheet } from '../../ui/layout/sheet';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Text } from '../../ui/text';
import { useServerMutation } from '../account/use-server-query';

export function InviteSheet(): ReactNode {
  const updateFamily = useFamilyUpdate();
  const form = useForm({
    resolver: valibotResolver(inviteCaregiverEndpoint.request),
    defaultValues: { email: '' },
  });
  const closeAfterSave = useDiscardGuard(form.formState.isDirty);
  const invitation = useServerMutation(inviteCaregiverEndpoint, async () => {
    await updateFamily();
    closeAfterSave();
  });
  const submitForm = form.handleSubmit((values) => invitation.mutate(values));

  return (
    <Sheet
      title="Invite someone"
      icon={UserRoundPlus}
      tone="sleep"
      footer={
        <Button label="Send invitation" isLoading={invitation.isPending} onPress={submitForm} />
      }
    >
      <Text color="textMuted">They sign in with this address on their own phone, and accept.</Text>
      <FormField control={form.control} name="email">
        {(field) => (
          <EmailField
            {...field}
            error={field.error ?? invitation.error?.message}
            onChange={(email) => {
              field.onChange(email);
              if (invitation.isError) {
                invitation.reset();
              }
            }}
            label="Their e-mail"
            placeholder="them@example.com"
            autoComplete="off"
            autoFocus
            onSubmitEditing={() => void submitForm()}
          />
        )}
      </FormField>
    </Sheet>
  );
}
