import type { CallTopic } from '@baby-tracker/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { FeedIcon, PumpIcon } from '../../ui/art/activity-icons';
import type { Glyph } from '../../ui/icon';
import type { Activity } from '../../ui/theme/tokens';

export const CALL_TOPIC_STYLES: Record<CallTopic, { icon: Glyph; tone: Activity }> = {
  latch_pain: { icon: FeedIcon, tone: 'feed' },
  low_supply: { icon: Droplet, tone: 'bottle' },
  pumping: { icon: PumpIcon, tone: 'pump' },
  other: { icon: MessageCircle, tone: 'sleep' },
};
