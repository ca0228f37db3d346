import type { TrendMetric } from '@baby-tracker/domain';
import Clock from 'lucide-react-native/icons/clock';

import type { Glyph } from '../../ui/icon';
import type { Activity } from '../../ui/theme/tokens';
import { ENTRY_KINDS } from '../entries/entry-kinds';

export interface MetricStyle {
  label: string;
  icon: Glyph;
  tone: Activity;
}

export const METRIC_STYLES: Record<TrendMetric, MetricStyle> = {
  pumpVolume: { label: 'Pumping', icon: ENTRY_KINDS.pump_session.icon, tone: 'pump' },
  pumpSessions: { label: 'Pump sessions', icon: ENTRY_KINDS.pump_session.icon, tone: 'pump' },
  feeds: { label: 'Feeds', icon: ENTRY_KINDS.feed.icon, tone: 'feed' },
  feedIntervalMinutes: { label: 'Daily rhythm', icon: Clock, tone: 'feed' },
  nursingMinutes: { label: 'Nursing', icon: ENTRY_KINDS.feed.icon, tone: 'feed' },
  bottleVolume: { label: 'Bottles', icon: ENTRY_KINDS.bottle.icon, tone: 'bottle' },
  diapers: { label: 'Diapers', icon: ENTRY_KINDS.diaper.icon, tone: 'diaper' },
  sleepMinutes: { label: 'Sleep', icon: ENTRY_KINDS.sleep.icon, tone: 'sleep' },
};
