import type { CallTopic } from '@baby-tracker/domain';
import Droplets from 'lucide-react-native/icons/droplets';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { FeedIcon, PumpIcon } from '../../ui/art/activity-icons';
import type { Glyph } from '../../ui/icon';
import type { Activity } from '../../ui/theme/tokens';

export const TOPIC_APPEARANCES: Record<CallTopic, { label: string; icon: Glyph; tone: Activity }> =
  {
    latch_pain: { label: 'Latch pain', icon: FeedIcon, tone: 'feed' },
    low_supply: { label: 'Low supply', icon: Droplets, tone: 'bottle' },
    pumping: { label: 'Pumping', icon: PumpIcon, tone: 'pump' },
    other: { label: 'Other', icon: MessageCircle, tone: 'sleep' },
  };
