import type { Source } from '../articles';

export const GUIDANCE_SOURCES = {
  aapDehydration: {
    title: 'Signs of dehydration',
    publisher: 'American Academy of Pediatrics',
    url: 'https://healthychildren.org/English/health-issues/injuries-emergencies/Pages/dehydration.aspx',
  },
  aapFever: {
    title: 'Fever: when to call the pediatrician',
    publisher: 'American Academy of Pediatrics',
    url: 'https://healthychildren.org/English/health-issues/conditions/fever/Pages/When-to-Call-the-Pediatrician.aspx',
  },
  cdcMaternalWarningSigns: {
    title: 'Recognizing urgent maternal warning signs',
    publisher: 'CDC',
    url: 'https://www.cdc.gov/hearher/resources/news-media/recognizing-urgent-warning-signs.html',
  },
  cdcNewbornBasics: {
    title: 'Newborn breastfeeding basics',
    publisher: 'CDC',
    url: 'https://www.cdc.gov/nutrition/infantandtoddlernutrition/breastfeeding/newborn-breastfeeding-basics.html',
  },
  nhsFever: {
    title: 'Fever and high temperature',
    publisher: 'NHS Frimley Healthier Together',
    url: 'https://frimley-healthiertogether.nhs.uk/parentscarers/worried-your-child-unwell/fever-high-temperature/fever-high-temperature-children-over-3-months-age',
  },
  nhsJaundice: {
    title: 'Newborn jaundice: symptoms',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/conditions/jaundice-newborn/symptoms/',
  },
  nhsPostpartumPsychosis: {
    title: 'Postpartum psychosis',
    publisher: 'NHS Mersey Care',
    url: 'https://www.merseycare.nhs.uk/postpartum-psychosis',
  },
  nhsSeekingHelp: {
    title: 'When and where to seek help',
    publisher: 'NHS Hackney and City Health Visiting',
    url: 'https://hackneyandcityhealthvisiting.nhs.uk/your-childs-health/when-and-where-to-seek-help-nc/',
  },
  nhsSeriousIllness: {
    title: 'Is your baby or toddler seriously ill?',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/conditions/baby/health/is-your-baby-or-toddler-seriously-ill/',
  },
  nidirectJaundice: {
    title: 'Newborn jaundice',
    publisher: 'nidirect (Northern Ireland government)',
    url: 'https://www.nidirect.gov.uk/conditions/newborn-jaundice',
  },
} satisfies Record<string, Source>;
