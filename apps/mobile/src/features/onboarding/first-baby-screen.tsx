import type { ReactNode } from 'react';

import { OnboardingHeader } from './onboarding-header';
import { Sticker } from '../../ui/art/sticker';
import { Button } from '../../ui/controls/button';
import { HeroCard } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { BabyFields } from '../babies/baby-fields';
import { useBabyForm } from '../babies/use-baby-form';

export function FirstBabyScreen(): ReactNode {
  const { form, saveBaby } = useBabyForm();
  return (
    <Screen
      header={<OnboardingHeader title="Add your baby" />}
      footer={<Button label="Start logging" onPress={form.handleSubmit(saveBaby)} />}
    >
      <HeroCard tone="growth">
        <Row>
          <Column flex={1} gap={2}>
            <Text variant="heading">Hello, little one</Text>
            <Text variant="caption" color="textMuted">
              A name and a birthday are all you need.
            </Text>
          </Column>
          <Sticker name="bear" size={64} />
        </Row>
      </HeroCard>
      <BabyFields form={form} />
    </Screen>
  );
}
