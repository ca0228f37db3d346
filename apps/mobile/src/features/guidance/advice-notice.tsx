import type { DoctorAdvice } from '@baby-tracker/domain';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { SourceLink } from './source-links';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme/theme';

/** Advice to call a doctor. It is amber, so that it reads as neither an alarm nor a form error. */
export function AdviceNotice({ title, message, source }: DoctorAdvice): ReactNode {
  const { tint } = useToneColors('bottle');
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card gap={8} style={{ backgroundColor: tint }}>
      <Row>
        <Icon glyph={Stethoscope} size={20} color="bottle" />
        <Text variant="label" color="bottle">
          {title}
        </Text>
      </Row>
      <Text>{message}</Text>
      {source && <SourceLink source={source} />}
    </Card>
  );
}
