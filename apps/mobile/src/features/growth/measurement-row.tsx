import { formatAge, joinDetails, type Entry, type LocalDate } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useMeasurementDateFormat } from './use-measurement-date-format';
import { ListRow } from '../../ui/layout/list';
import { ENTRY_KINDS, openEntryForm } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';

function describeAge(birthDate: LocalDate, date: LocalDate): string {
  if (date < birthDate) {
    return 'Before the birth date, so not on the chart';
  }
  return date === birthDate ? 'At birth' : formatAge(birthDate, date);
}

export function MeasurementRow({
  entry,
  birthDate,
}: {
  entry: Entry<'growth'>;
  birthDate: LocalDate;
}): ReactNode {
  const { formatWeight, formatLength } = useFormatter();
  const formatMeasurementDate = useMeasurementDateFormat();
  const { date, weightKg, heightCm, headCm, note } = entry.payload;
  const bodyText = joinDetails([
    weightKg !== null && formatWeight(weightKg),
    heightCm !== null && formatLength(heightCm),
  ]);
  const headText = headCm === null ? '' : `Head ${formatLength(headCm)}`;
  const summary = joinDetails([
    describeAge(birthDate, date),
    bodyText !== '' && headText.toLowerCase(),
  ]);
  return (
    <ListRow
      icon={ENTRY_KINDS.growth.icon}
      tone="growth"
      title={bodyText === '' ? headText : bodyText}
      detail={[summary, note].filter(Boolean).join('\n')}
      detailLineCount={3}
      value={formatMeasurementDate(date)}
      onPress={() => openEntryForm('growth', entry)}
    />
  );
}
