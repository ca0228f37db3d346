import { findNewBabyError, isAssignedToNewBaby, type ChildAssignment } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useToday } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/feedback/notice';
import { TextField } from '../../ui/fields/text-field';
import { Section } from '../../ui/layout/list';
import { Row } from '../../ui/layout/stacks';
import { useBabies } from '../babies/babies-provider';
import { DateField } from '../forms/date-field';

interface ChildSectionProps {
  assignment: ChildAssignment;
  showsErrors: boolean;
  onChange: (assignment: ChildAssignment) => void;
}

function NewBabyFields({ assignment, showsErrors, onChange }: ChildSectionProps): ReactNode {
  const today = useToday();
  const { newBaby } = assignment;
  const hasSharedLog = useBabies().babies.some(({ ownerId }) => ownerId !== newBaby.key.ownerId);
  return (
    <>
      {hasSharedLog && (
        <Notice message="This baby goes in your own log. For a log that is shared with you, add the baby in Settings first." />
      )}
      <TextField
        label="Name"
        value={newBaby.name}
        error={showsErrors ? findNewBabyError(assignment, 'name', today) : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChange={(name) => onChange({ ...assignment, newBaby: { ...newBaby, name } })}
      />
      <DateField
        label="Birth date"
        value={newBaby.birthDate}
        maximumDate={today}
        error={showsErrors ? findNewBabyError(assignment, 'birthDate', today) : undefined}
        onChange={(birthDate) => onChange({ ...assignment, newBaby: { ...newBaby, birthDate } })}
      />
    </>
  );
}

/** Asks which baby one child of the file becomes. */
export function ChildSection(props: ChildSectionProps): ReactNode {
  const { assignment, onChange } = props;
  const { name } = assignment.child;
  const title = name === null ? 'Whose entries are these?' : `Who is “${name}”?`;
  const options = [
    ...useBabies().babies.map((baby) => ({ label: baby.payload.name, babyKey: baby })),
    { label: 'A new baby', babyKey: assignment.newBaby.key },
    { label: 'Leave out', babyKey: null },
  ];
  return (
    <Section title={title}>
      <Row wraps role="radiogroup" aria-label={title}>
        {options.map(({ label, babyKey }) => (
          <Chip
            key={babyKey?.id ?? label}
            role="radio"
            label={label}
            isSelected={
              babyKey === null ? assignment.babyKey === null : babyKey.id === assignment.babyKey?.id
            }
            onPress={() => onChange({ ...assignment, babyKey })}
          />
        ))}
      </Row>
      {isAssignedToNewBaby(assignment) && <NewBabyFields {...props} />}
    </Section>
  );
}
