import type { Article } from '@baby-tracker/domain';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';

import { BottleIcon, DiaperIcon, FeedIcon, PumpIcon } from '../../ui/art/activity-icons';
import type { Glyph } from '../../ui/icon';
import type { Activity } from '../../ui/theme/tokens';

interface ArticleAppearance {
  tone: Activity;
  icon: Glyph;
}

const DEFAULT_APPEARANCE: ArticleAppearance = { tone: 'sleep', icon: BookOpen };

const APPEARANCES_BY_TOPIC = new Map<string, ArticleAppearance>([
  ['first-days', { tone: 'bottle', icon: Baby }],
  ['latch', { tone: 'feed', icon: FeedIcon }],
  ['supply', { tone: 'diaper', icon: Droplet }],
  ['pumping', { tone: 'pump', icon: PumpIcon }],
  ['breast-pain', { tone: 'growth', icon: HandHeart }],
  ['bottles', { tone: 'bottle', icon: BottleIcon }],
  ['work', { tone: 'sleep', icon: Briefcase }],
  ['parent-health', { tone: 'sleep', icon: Heart }],
  ['older-babies', { tone: 'feed', icon: Footprints }],
]);

const ICONS_BY_ARTICLE_ID = new Map<string, Glyph>([
  ['cleaning-pump-parts', Bubbles],
  ['cluster-feeding', Sunset],
  ['getting-enough', DiaperIcon],
  ['mastitis', Thermometer],
  ['medicines-and-drinks', Coffee],
  ['milk-storage', Snowflake],
  ['night-feeds', Moon],
  ['oversupply', Droplets],
  ['starting-solids', Carrot],
  ['stool-colors', DiaperIcon],
  ['weight-gain', Sprout],
]);

/** The tone follows the topic, and so does the icon of an article that has none of its own. */
export function getArticleAppearance({ id, topic }: Article): ArticleAppearance {
  const { tone, icon } = APPEARANCES_BY_TOPIC.get(topic) ?? DEFAULT_APPEARANCE;
  return { tone, icon: ICONS_BY_ARTICLE_ID.get(id) ?? icon };
}
