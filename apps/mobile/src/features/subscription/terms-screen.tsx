import { CALL_QUEUE_TIMEOUT_MS, MINUTE_MS } from '@baby-tracker/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { LegalPage, type LegalSection } from './legal-page';

const SECTIONS: LegalSection[] = [
  {
    icon: Stethoscope,
    tone: 'feed',
    title: 'Not for emergencies',
    paragraphs: [
      'The app, its articles and its consultants give information and feeding support. They don’t diagnose, prescribe or replace your doctor or midwife.',
      'If you or your baby may be in danger, call emergency services. Don’t wait in the queue.',
    ],
  },
  {
    icon: CreditCard,
    tone: 'bottle',
    title: 'Your subscription',
    paragraphs: [
      'Apple or Google charges the price shown when you confirm, and again at the start of each period, until you cancel.',
      'Cancel in the App Store or Google Play at least 24 hours before the renewal. You can keep calling until the paid period ends. Ask the same store about refunds.',
      'Deleting the app or your account does not cancel a subscription.',
      'A subscription serves one account, on any phone you sign in to. It isn’t shared with caregivers.',
    ],
  },
  {
    icon: Video,
    tone: 'pump',
    title: 'Calls',
    paragraphs: [
      `You can ask for a call at any hour. We show whether a consultant is online, but can’t promise a waiting time. A request that no one takes in ${CALL_QUEUE_TIMEOUT_MS / MINUTE_MS} minutes ends, and you can ask again.`,
      'Calls need an internet connection and may use your mobile data. Please treat consultants with respect, and don’t record them without asking.',
    ],
  },
  {
    icon: UserRound,
    tone: 'sleep',
    title: 'Your account',
    paragraphs: [
      'Anyone who can read your e-mail can sign in as you, so keep it secure. Invite only caregivers you trust.',
      'What you log belongs to you. You can export it or delete your account at any time.',
    ],
  },
];

export function TermsScreen(): ReactNode {
  return (
    <LegalPage
      title="Terms"
      tone="sleep"
      headline="In plain words"
      summary="Logging, sharing and articles are free. Only calls with a consultant need a subscription."
      sections={SECTIONS}
    />
  );
}
