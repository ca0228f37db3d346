import * as v from 'valibot';

import { createBabyFormSchema } from '../babies';
import type { Baby, Payload, RecordKey } from '../records';
import type { LocalDate } from '../time';
import { createWeightInput, type UnitSystem } from '../units';
import type { ImportTarget } from './import-changes';
import type { ImportedChild } from './import-summary';

/** Which baby a child of the file becomes. */
export interface ChildAssignment {
  child: ImportedChild;
  /** An existing baby, `newBaby.key`, null to omit the child's entries, or undefined until chosen. */
  babyKey: RecordKey | null | undefined;
  newBaby: { key: RecordKey; name: string; birthDate: LocalDate | null; units: UnitSystem };
}

export interface NewBaby {
  key: RecordKey;
  payload: Payload<'baby'>;
}

interface AssignmentContext {
  accountId: string;
  babies: readonly Baby[];
  activeBaby: Baby;
  createId: () => string;
}

function suggestBabyKey(
  childName: string | null,
  babies: readonly Baby[],
  newBabyKey: RecordKey,
): RecordKey | undefined {
  if (childName === null) {
    return babies.length === 1 ? babies[0] : undefined;
  }
  return (
    babies.find(({ payload }) => payload.name.toLowerCase() === childName.toLowerCase()) ??
    newBabyKey
  );
}

/** An unknown name becomes a new baby. An unnamed child gets no suggestion among several babies. */
export function suggestAssignment(
  child: ImportedChild,
  { accountId, babies, activeBaby, createId }: AssignmentContext,
): ChildAssignment {
  const key = { ownerId: accountId, id: createId() };
  return {
    child,
    babyKey: suggestBabyKey(child.name, babies, key),
    newBaby: {
      key,
      name: child.name ?? '',
      birthDate: child.birthDate,
      units: activeBaby.payload.units,
    },
  };
}

export function isAssignedToNewBaby({ babyKey, newBaby }: ChildAssignment): boolean {
  return babyKey?.id === newBaby.key.id;
}

function parseNewBaby(
  { child, newBaby }: ChildAssignment,
  today: LocalDate,
): v.SafeParseResult<ReturnType<typeof createBabyFormSchema>> {
  const birthWeightKg = createWeightInput(null, 'kg', '.');
  const values = { ...newBaby, sex: child.sex, dueDate: null, birthWeightKg };
  return v.safeParse(createBabyFormSchema(today), values);
}

export function findNewBabyError(
  assignment: ChildAssignment,
  field: 'name' | 'birthDate',
  today: LocalDate,
): string | undefined {
  return parseNewBaby(assignment, today).issues?.find((issue) => v.getDotPath(issue) === field)
    ?.message;
}

/** Returns null if the name or birth date of a new baby is invalid. */
export function listNewBabies(
  assignments: readonly ChildAssignment[],
  today: LocalDate,
): NewBaby[] | null {
  const newBabies: NewBaby[] = [];
  for (const assignment of assignments.filter(isAssignedToNewBaby)) {
    const result = parseNewBaby(assignment, today);
    if (!result.success) {
      return null;
    }
    newBabies.push({ key: assignment.newBaby.key, payload: result.output });
  }
  return newBabies;
}

export function buildImportTarget(
  assignments: readonly ChildAssignment[],
  accountId: string,
): ImportTarget {
  const pairs = assignments.flatMap(({ child, babyKey }) =>
    babyKey ? [[child.name, babyKey] as const] : [],
  );
  return { accountId, babiesByChildName: new Map(pairs) };
}
