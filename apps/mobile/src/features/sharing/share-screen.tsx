import type { Baby } from '@baby-tracker/domain';
import { useState, type ReactNode } from 'react';

import { DateRangeChooser, getPeriodDates, type Period } from './date-range-chooser';
import { ShareFooter } from './share-footer';
import { EmptyPreview, SummaryPreview } from './summary-preview';
import { TypeChooser } from './type-chooser';
import { useExportContent } from './use-export-content';
import { useToday } from '../../services/use-clock';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useBabies } from '../babies/babies-provider';
import { BabyChips } from '../babies/baby-chips';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { UnitSystemContext } from '../forms/use-formatter';

function ChoiceGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={12} style={{ marginTop: 8 }}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

interface ShareFormProps {
  baby: Baby;
  onChangeBaby: (baby: Baby) => void;
}

function ShareForm({ baby, onChangeBaby }: ShareFormProps): ReactNode {
  const [period, setPeriod] = useState<Period>(7);
  const [types, setTypes] = useState(useTrackedTypes());
  const exportState = useExportContent(baby, getPeriodDates(period, useToday()), types);
  const header = <StackHeader title="Share" />;
  if (exportState === undefined) {
    return <Screen header={header} />;
  }
  const { content, countsByType, isStale } = exportState;
  const emptyMessage =
    Object.keys(countsByType).length === 0
      ? 'Nothing was logged on these dates. Try a longer period.'
      : 'Choose what to include below.';
  return (
    <Screen header={header} footer={<ShareFooter content={content} isStale={isStale} />}>
      <BabyChips babyId={baby.id} onChange={onChangeBaby} />
      {content.entries.length === 0 ? (
        <EmptyPreview message={emptyMessage} />
      ) : (
        <SummaryPreview summary={content.summary} />
      )}
      <ChoiceGroup title="Dates">
        <DateRangeChooser period={period} birthDate={baby.payload.birthDate} onChange={setPeriod} />
      </ChoiceGroup>
      <ChoiceGroup title="Include">
        <TypeChooser types={types} countsByType={countsByType} onChange={setTypes} />
      </ChoiceGroup>
    </Screen>
  );
}

export function ShareScreen(): ReactNode {
  const { babies, activeBaby } = useBabies();
  const [babyId, setBabyId] = useState(activeBaby.id);
  const baby = babies.find(({ id }) => id === babyId) ?? activeBaby;
  return (
    <UnitSystemContext value={baby.payload.units}>
      <ShareForm baby={baby} onChangeBaby={({ id }) => setBabyId(id)} />
    </UnitSystemContext>
  );
}
