import type { Article } from '@baby-tracker/domain';

import { CLEANING_PUMP_PARTS } from './content/cleaning-pump-parts';
import { CLUSTER_FEEDING } from './content/cluster-feeding';
import { DEEPER_LATCH } from './content/deeper-latch';
import { ENGORGEMENT } from './content/engorgement';
import { EXCLUSIVE_PUMPING } from './content/exclusive-pumping';
import { FIRST_BOTTLE } from './content/first-bottle';
import { FIRST_FEEDS } from './content/first-feeds';
import { GETTING_ENOUGH } from './content/getting-enough';
import { JAUNDICE } from './content/jaundice';
import { LOW_SUPPLY } from './content/low-supply';
import { MASTITIS } from './content/mastitis';
import { MEDICINES_AND_DRINKS } from './content/medicines-and-drinks';
import { MILK_STORAGE } from './content/milk-storage';
import { NIGHT_FEEDS } from './content/night-feeds';
import { OVERSUPPLY } from './content/oversupply';
import { PACED_BOTTLE_FEEDING } from './content/paced-bottle-feeding';
import { POSITIONS } from './content/positions';
import { POSTPARTUM_MOOD } from './content/postpartum-mood';
import { PUMPING_AT_WORK } from './content/pumping-at-work';
import { PUMPING_BASICS } from './content/pumping-basics';
import { RETURNING_TO_WORK } from './content/returning-to-work';
import { SORE_NIPPLES } from './content/sore-nipples';
import { STARTING_SOLIDS } from './content/starting-solids';
import { STOOL_COLORS } from './content/stool-colors';
import { TWINS } from './content/twins';
import { WEANING } from './content/weaning';
import { WEIGHT_GAIN } from './content/weight-gain';

/** In list order. An edit reaches installed apps only if the article's `updatedAt` increases. */
export const ARTICLES: readonly Article[] = [
  DEEPER_LATCH,
  MILK_STORAGE,
  GETTING_ENOUGH,
  PACED_BOTTLE_FEEDING,
  CLUSTER_FEEDING,
  SORE_NIPPLES,
  FIRST_FEEDS,
  POSTPARTUM_MOOD,
  LOW_SUPPLY,
  PUMPING_BASICS,
  MASTITIS,
  POSITIONS,
  NIGHT_FEEDS,
  STOOL_COLORS,
  ENGORGEMENT,
  WEIGHT_GAIN,
  EXCLUSIVE_PUMPING,
  JAUNDICE,
  FIRST_BOTTLE,
  RETURNING_TO_WORK,
  TWINS,
  OVERSUPPLY,
  CLEANING_PUMP_PARTS,
  MEDICINES_AND_DRINKS,
  PUMPING_AT_WORK,
  STARTING_SOLIDS,
  WEANING,
];
