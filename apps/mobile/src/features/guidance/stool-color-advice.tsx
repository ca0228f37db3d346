import { getStoolColorAdvice, type LocalDate } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdviceNotice } from './advice-notice';
import { Field } from '../../ui/fields/field';

interface StoolColorAdviceProps {
  color: string | null;
  birthDate: LocalDate;
  /** The day of the diaper. */
  date: LocalDate;
}

export function StoolColorAdvice({ color, birthDate, date }: StoolColorAdviceProps): ReactNode {
  const advice = getStoolColorAdvice(color, birthDate, date);
  // An active field scrolls into view when it mounts, so each color mounts a new one.
  return (
    advice && (
      <Field key={color} isActive>
        <View style={styles.notice}>
          <AdviceNotice {...advice} />
        </View>
      </Field>
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 6 },
});
