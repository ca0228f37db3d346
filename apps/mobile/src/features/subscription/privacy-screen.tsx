import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { LegalPage, type LegalSection } from './legal-page';

// This text describes the server's tables and access rules, and what `features/session` keeps on a
// phone. Change it when they change.
const SECTIONS: LegalSection[] = [
  {
    icon: Database,
    tone: 'sleep',
    title: 'What we store',
    paragraphs: [
      'Your e-mail address, your name if you add one, and the addresses of caregivers you invite.',
      'Your babies’ details and everything you log or import, with notes, who logged it and when. This is kept on your phone and backed up to our server.',
      'Sign-in codes and sessions are stored on the server only in scrambled form. So is your network address, which is used to limit repeated sign-in attempts.',
    ],
  },
  {
    icon: Users,
    tone: 'feed',
    title: 'Who sees your log',
    paragraphs: [
      'Caregivers you invite can see and change your babies’ details and entries until you remove them. You see each other’s names and e-mail addresses. They never see your pumping, your calls or your subscription.',
      'A report or file that you share goes from your phone to the people you choose.',
      'Your backup is encrypted on its way to our server, but not end to end, so the people who run the server can technically read it. Our mail provider handles sign-in codes and invitations.',
    ],
  },
  {
    icon: Video,
    tone: 'pump',
    title: 'Helpline calls',
    paragraphs: [
      'We never record calls. Sound and video travel encrypted between the two phones, directly or through a relay that can’t read them. In a direct call, each phone learns the other’s network address.',
      'We store each request’s topic, times and outcome, whether it was voice only, who took it, your rating, the consultant’s note, and your 3-day summary if you attach it.',
      'While you wait, consultants see your topic, your waiting time, whether you’re connected, and whether you chose voice only or attached a summary. Only the one who takes your call can read the summary, then and afterwards, and see your rating. No consultant can open your log or see your e-mail address.',
    ],
  },
  {
    icon: CreditCard,
    tone: 'bottle',
    title: 'Payments',
    paragraphs: [
      'Apple or Google takes your payment, and we never see your card. We give the store a random account number. We keep the store’s purchase number, your plan, when it ends and whether it renews.',
    ],
  },
  {
    icon: Smartphone,
    tone: 'diaper',
    title: 'On your phone',
    paragraphs: [
      'The camera and microphone are used only for calls and the check before one. Bluetooth is used only for your pump. Reminders and running timers can show on your lock screen.',
      'Your log and your latest calls, with their care plans, are kept on your phone so that you can read them offline. Your phone’s own backup may include them.',
      'Signing out removes them from the phone, unless something isn’t backed up yet or your session has expired. Then they stay, out of sight, for your next sign-in, and so may your e-mail address and last session code.',
      'If a family stops sharing with you, their log leaves your phone. Entries that you logged or last changed stay on it, out of sight, until you sign out.',
    ],
  },
  {
    icon: Trash,
    tone: 'growth',
    title: 'Deleting your data',
    paragraphs: [
      'An entry or a baby that you delete is hidden on every phone, but stays in your backup until you delete your account.',
      'Delete account, in Settings, erases your profile, babies, entries, calls and subscription record from our server, and from each of your phones when it next connects. We keep only scrambled session codes, linked to no one, to tell those phones.',
      'Copies in the server’s backups, and your random account number in its logs, remain until those are deleted.',
      'What you logged for another family stays with them, without your name.',
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <LegalPage
      title="Privacy"
      tone="diaper"
      headline="Your log is yours"
      summary="No ads, no analytics and no recorded calls. Here is what we store, and who can see it."
      sections={SECTIONS}
    />
  );
}
