import type { Source } from '../articles';
import { GUIDANCE_SOURCES } from './guidance-sources';

export interface WarningSignGroup {
  urgency: 'emergency' | 'today';
  title: string;
  action: string;
  signs: readonly string[];
}

export interface WarningSignSection {
  subject: 'baby' | 'parent';
  title: string;
  /** The most urgent group is first. */
  groups: readonly WarningSignGroup[];
}

interface WarningSignsContent {
  introduction: string;
  sections: readonly WarningSignSection[];
  note: string;
  sources: readonly Source[];
}

const BABY_SECTION: WarningSignSection = {
  subject: 'baby',
  title: 'Your baby',
  groups: [
    {
      urgency: 'emergency',
      title: 'Get emergency help now',
      action: 'Call your emergency number (911 in the US) or go to the emergency department.',
      signs: [
        'Not breathing, struggling to breathe, grunting, or the chest pulling in',
        'Blue lips, or skin that is pale, blotchy and cold',
        'Floppy, or very hard to wake',
        'A temperature of 38.0 °C (100.4 °F) or more under 3 months old',
        'A seizure, or a bulging soft spot',
        'A rash that does not fade when you press on it',
        'A weak or high-pitched cry, or crying that will not stop',
        'Green vomit',
        'Yellow skin or eyes in the first 24 hours of life',
      ],
    },
    {
      urgency: 'today',
      title: 'Call the doctor today',
      action:
        'Call as soon as you notice, even at night. If you can’t reach anyone, get urgent care.',
      signs: [
        'Refusing feeds, vomiting again and again, or unusually listless',
        'A very low temperature, or feeling cold to the touch',
        'At any age, a fever with drowsiness or a rash, or one that keeps passing 40 °C (104 °F)',
        'No wet diaper for 8 hours under 3 months old',
        'A dry mouth, sunken eyes or a sunken soft spot',
        'Fewer than 6 wet diapers a day from day 5',
        'Fewer than 3 dirty diapers a day at 5 days old',
        'A newborn who feeds fewer than 8 times on most days, or does not swallow during feeds',
        'Still losing weight after day 5, or more than 10% below birth weight',
        'Newly yellow skin or eyes, especially with sleepiness, poor feeding or dark urine',
        'Stool that is red, white or very pale, or black from day 5 on',
      ],
    },
  ],
};

const PARENT_SECTION: WarningSignSection = {
  subject: 'parent',
  title: 'You',
  groups: [
    {
      urgency: 'emergency',
      title: 'Get emergency help now',
      action:
        'Get medical care immediately, or call your emergency number (911 in the US). Say that you gave birth in the past year.',
      signs: [
        'Thoughts of harming yourself or your baby',
        'Sudden confusion, extreme moods, or seeing or hearing things that others don’t',
        'Trouble breathing, chest pain or a racing heart',
        'A severe or worsening headache, or changes in your vision',
        'Dizziness, fainting or overwhelming tiredness',
        'A temperature of 38.0 °C (100.4 °F) or more',
        'Heavy bleeding, or discharge that smells bad',
        'Severe belly pain that does not go away, or severe vomiting',
        'A swollen, red or painful leg, or marked swelling of your hands or face',
      ],
    },
    {
      urgency: 'today',
      title: 'Call the doctor today',
      action: 'Call your own doctor or midwife. There is no need to wait for your next checkup.',
      signs: [
        'A tender, red or darkened area of the breast that gets worse, or is no better in 24 hours',
        'A distinct, very tender swelling in the breast',
        'Breasts so full that your baby cannot latch',
        'Cracked nipples, or nipple pain that is not improving',
        'Feeling sad, anxious, hopeless or distant from your baby for more than 2 weeks, or any time you think you may be depressed',
      ],
    },
  ],
};

export const WARNING_SIGNS: WarningSignsContent = {
  introduction:
    'These signs need a doctor. Don’t wait for a lactation consultant if you notice one of them.',
  sections: [BABY_SECTION, PARENT_SECTION],
  note: 'No list covers everything. If something feels wrong, call. If your baby was born early or is ill, follow your care team’s plan.',
  sources: Object.values(GUIDANCE_SOURCES),
};
