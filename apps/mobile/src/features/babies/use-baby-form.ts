import {
  buildCreateChange,
  createBabyFormSchema,
  createWeightInput,
  DISPLAY_UNITS,
  type Baby,
  type BabyFormValues,
  type Payload,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { ACTIVE_BABY_ID } from './babies-provider';
import { useServices } from '../../services/services';
import { useToday } from '../../services/use-clock';
import { useWrites } from '../account/use-writes';
import { useAskLogOwner } from '../caregivers/use-ask-log-owner';
import { useFormatter } from '../forms/use-formatter';

interface BabyForm {
  form: UseFormReturn<BabyFormValues, unknown, Payload<'baby'>>;
  /** Resolves to whether the save succeeded. A new baby becomes the active one. */
  saveBaby: (payload: Payload<'baby'>) => Promise<boolean>;
}

/** Edits `baby`, or adds a baby without one. */
export function useBabyForm(baby?: Baby): BabyForm {
  const askLogOwner = useAskLogOwner();
  const { runWrite } = useWrites();
  const { units, decimalSeparator } = useFormatter();
  const [newBabyId] = useState(useServices().createId);
  const values = baby?.payload ?? {
    name: '',
    birthDate: null,
    units,
    sex: null,
    dueDate: null,
    birthWeightKg: null,
  };
  const form = useForm({
    resolver: valibotResolver(createBabyFormSchema(useToday())),
    defaultValues: {
      ...values,
      birthWeightKg: createWeightInput(
        values.birthWeightKg,
        DISPLAY_UNITS[values.units].weight,
        decimalSeparator,
      ),
    },
  });

  async function saveBaby(payload: Payload<'baby'>): Promise<boolean> {
    const ownerId = baby?.ownerId ?? (await askLogOwner(payload.name));
    if (ownerId === null) {
      return false;
    }
    const id = baby?.id ?? newBabyId;
    const scope = { ownerId, babyId: id };
    const result = await runWrite(async (writer) => {
      const occurredAt = baby?.occurredAt ?? writer.stamp.time;
      await writer.applyChanges([
        buildCreateChange(id, scope, { type: 'baby', occurredAt, payload }),
      ]);
      if (baby === undefined) {
        await writer.setValue(ACTIVE_BABY_ID, id);
      }
    });
    return result !== null;
  }

  return { form, saveBaby };
}
