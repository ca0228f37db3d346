import type { DateOrder, DateOrderQuestion } from '@baby-tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { CardLabel, HeroCard } from '../../ui/layout/card';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { useFormatter } from '../forms/use-formatter';

const ORDER_OPTIONS: { order: DateOrder; detail: string }[] = [
  { order: 'month_first', detail: 'The month comes first' },
  { order: 'day_first', detail: 'The day comes first' },
];

interface DateOrderStepProps {
  question: DateOrderQuestion;
  onAnswer: (order: DateOrder) => unknown;
}

export function DateOrderStep({ question, onAnswer }: DateOrderStepProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <Screen header={<StackHeader title="Import" />}>
      <HeroCard tone="sleep">
        <CardLabel icon={Calendar} tone="sleep" label="A date in your file" />
        <Text variant="display">{question.dateText}</Text>
        <Text color="textMuted">It can be read two ways. Your answer applies to every row.</Text>
      </HeroCard>
      <Section title="Which day is this?">
        <ListGroup>
          {ORDER_OPTIONS.map(({ order, detail }) => (
            <ListRow
              key={order}
              icon={Calendar}
              tone="sleep"
              title={formatDate(question.datesByOrder[order])}
              detail={detail}
              onPress={() => onAnswer(order)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
