import type { Baby, GrowthAssessment } from '@baby-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/feedback/notice';

/** Explains why a measurement has no ordinary percentile, with the way to get one. */
export function AssessmentNotice({
  baby,
  assessment,
}: {
  baby: Baby;
  assessment: GrowthAssessment;
}): ReactNode {
  function editBaby(): void {
    router.navigate({ pathname: '/baby', params: { id: baby.id } });
  }

  if (assessment.kind === 'percentile') {
    return (
      assessment.isAgeCorrected && (
        <Notice message="For a birth before 37 weeks, percentiles count age from the due date." />
      )
    );
  }
  if (assessment.kind === 'birth_weight_change') {
    return (
      <Notice message="Most babies lose some weight at first and regain it by about two weeks. Percentiles start then." />
    );
  }
  switch (assessment.reason) {
    case 'missing_sex':
      return (
        <Notice
          tone="growth"
          message="WHO percentiles differ for girls and boys."
          action={{ label: 'Set sex', onPress: editBaby }}
        />
      );
    case 'missing_birth_weight':
      return (
        <Notice
          tone="growth"
          message="In the first two weeks, weight is compared with birth weight."
          action={{ label: 'Add it', onPress: editBaby }}
        />
      );
    case 'age_out_of_range':
      return (
        <Notice message="Percentiles cover the first two years, counted from the due date after an early birth." />
      );
  }
}
