import type { ReactNode } from 'react';

import { BillingSection } from './billing-section';
import { CallSection } from './call-section';
import { NotificationsSection } from './notifications-section';
import { PhoneSection } from './phone-section';
import { PumpSection } from './pump-section';
import { SampleDataSection } from './sample-data-section';
import { OutboxSection, SharingSection } from './sharing-section';
import { SignInSection } from './sign-in-section';

export function DevPanel(): ReactNode {
  return (
    <>
      <OutboxSection />
      <SignInSection />
      <SampleDataSection />
      <PhoneSection />
      <NotificationsSection />
      <PumpSection />
      <BillingSection />
      <CallSection />
      <SharingSection />
    </>
  );
}
