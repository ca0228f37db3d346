import { GUIDANCE_SOURCES, type Source } from '@baby-tracker/domain';

const CDC_NUTRITION_URL = 'https://www.cdc.gov/nutrition/infantandtoddlernutrition';

export const SOURCES = {
  ...GUIDANCE_SOURCES,
  aapSafeSleep: {
    title: 'Safe sleep',
    publisher: 'American Academy of Pediatrics',
    url: 'https://www.aap.org/en/patient-care/safe-sleep/healthy-children-safe-sleep-articles/',
  },
  cdcBottleFeeding: {
    title: 'Bottle feeding',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/bottle-feeding/index.html`,
  },
  cdcFeedingFrequency: {
    title: 'How much and how often to breastfeed',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/breastfeeding/how-much-and-how-often.html`,
  },
  cdcFormula: {
    title: 'Infant formula preparation and storage',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/formula-feeding/infant-formula-preparation-and-storage.html`,
  },
  cdcGrowthCharts: {
    title: 'Using the WHO growth charts',
    publisher: 'CDC',
    url: 'https://cdc.gov/growth-chart-training/hcp/using-growth-charts/who-summary.html',
  },
  cdcHungerSigns: {
    title: 'Signs your child is hungry or full',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/mealtime/signs-your-child-is-hungry-or-full.html`,
  },
  cdcPumping: {
    title: 'Pumping breast milk',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/breastfeeding/pumping-breast-milk.html`,
  },
  cdcQuestions: {
    title: 'Infant and toddler nutrition: frequently asked questions',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/faqs.html`,
  },
  cdcSolids: {
    title: 'When, what, and how to introduce solid foods',
    publisher: 'CDC',
    url: 'https://cdc.gov/infant-toddler-nutrition/foods-and-drinks/when-what-and-how-to-introduce-solid-foods.html',
  },
  cdcStorageQuestions: {
    title: 'Breast milk storage: frequently asked questions',
    publisher: 'CDC',
    url: 'https://www.cdc.gov/breastfeeding/recommendations/faq.html',
  },
  cdcTravel: {
    title: 'Travel recommendations for breastfeeding',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/breastfeeding/travel-recommendations.html`,
  },
  cdcVitaminD: {
    title: 'Vitamin D',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/vitamins-minerals/vitamin-d.html`,
  },
  cdcWeaning: {
    title: 'Weaning from breastfeeding',
    publisher: 'CDC',
    url: 'https://cdc.gov/infant-toddler-nutrition/breastfeeding/weaning.html',
  },
  cdcWhatToExpect: {
    title: 'What to expect while breastfeeding',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/breastfeeding/what-to-expect.html`,
  },
  cdcWorkplace: {
    title: 'Returning to the workplace',
    publisher: 'CDC',
    url: `${CDC_NUTRITION_URL}/breastfeeding/workplace-breastfeeding.html`,
  },
  fdaPump: {
    title: 'Using a breast pump',
    publisher: 'US Food and Drug Administration',
    url: 'https://www.fda.gov/medical-devices/breast-pumps/using-breast-pump',
  },
  gpifnTwins: {
    title: 'Twins and multiples',
    publisher: 'GP Infant Feeding Network (UK)',
    url: 'https://gpifn.org.uk/twins-and-multiples/',
  },
  hrsaHotline: {
    title: 'About the National Maternal Mental Health Hotline',
    publisher: 'US Health Resources and Services Administration',
    url: 'https://mchb.hrsa.gov/national-maternal-mental-health-hotline/faq',
  },
  inspqHoney: {
    title: 'Honey: never for babies under age 1',
    publisher: 'Institut national de santé publique du Québec',
    url: 'https://www.inspq.qc.ca/en/tiny-tot/feeding-your-child/foods/honey-never-babies-under-age-1',
  },
  kidsPlusStorage: {
    title: 'Breast milk storage and use guidelines',
    publisher: 'Kids Plus',
    url: 'https://kidsplus.com/parent-resources/doctors-notes/breast-milk-storage',
  },
  lllBottles: {
    title: 'Bottles',
    publisher: 'La Leche League International',
    url: 'https://llli.org/breastfeeding-info/bottles/',
  },
  lllOversupply: {
    title: 'Oversupply',
    publisher: 'La Leche League South Africa',
    url: 'https://www.lllsa.org/oversupply',
  },
  lllPumpCleaning: {
    title: 'Cleaning and sanitising pumps and accessories',
    publisher: 'La Leche League South Africa',
    url: 'https://www.lllsa.org/cleaning-and-sanitising-pumps',
  },
  nhsAlcohol: {
    title: 'Breastfeeding and alcohol',
    publisher: 'NHS 111 Wales',
    url: 'https://111.wales.nhs.uk/livewell/pregnancy/Breastfeedingalcohol/',
  },
  nhsClusterFeeding: {
    title: 'Cluster feeding',
    publisher: 'NHS Start for Life',
    url: 'https://www.nhs.uk/start-for-life/baby/feeding-your-baby/bottle-feeding/bottle-feeding-your-baby/cluster-feeding/',
  },
  nhsExpressing: {
    title: 'Expressing your breast milk',
    publisher: 'NHS Healthier Together',
    url: 'https://www.what0-18.nhs.uk/after-you-have-had-your-baby-2/infant-feeding/expressing-your-breastmilk',
  },
  nhsGrowthSpurts: {
    title: 'Cluster feeding and growth spurts',
    publisher: 'NHS Grampian',
    url: 'https://www.birthingrampian.scot.nhs.uk/cluster-feeding-and-growth-spurts/',
  },
  nhsHandExpression: {
    title: 'How to express your colostrum',
    publisher: 'University College London Hospitals',
    url: 'https://uclh.nhs.uk/patients-and-visitors/patient-information-pages/how-express-your-colostrum-stage-1-getting-started-hand-expressing',
  },
  nhsMedicines: {
    title: 'Breastfeeding and medicines',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/conditions/baby/breastfeeding-and-bottle-feeding/breastfeeding-and-lifestyle/medicines/',
  },
  nhsPositions: {
    title: 'Breastfeeding positions',
    publisher: 'NHS Start for Life',
    url: 'https://www.nhs.uk/start-for-life/baby/feeding-your-baby/breastfeeding/how-to-breastfeed/breastfeeding-positions/',
  },
  nhsResponsiveBottle: {
    title: 'Responsive bottle feeding',
    publisher: 'NHS Cambridgeshire and Peterborough Children’s Health',
    url: 'https://www.cambspborochildrenshealth.nhs.uk/feeding-and-eating/responsive-feeding/responsive-bottle-feeding/',
  },
  nhsSleep: {
    title: 'Helping your baby to sleep',
    publisher: 'NHS',
    url: 'https://www.nhs.uk/conditions/baby/caring-for-a-newborn/helping-your-baby-to-sleep/',
  },
  nhsSupply: {
    title: 'Things that can affect your milk supply',
    publisher: 'NHS Start for Life',
    url: 'https://dct-start4life.service.nhs.uk/start4life/baby/breastfeeding/things-that-can-affect-your-milk-supply/',
  },
  nhsWeight: {
    title: 'Your baby’s weight and height',
    publisher: 'NHS 111 Wales',
    url: 'https://111.wales.nhs.uk/livewell/pregnancy/babyhealthweightheight/',
  },
  overlakeStorage: {
    title: 'Health library: storing breast milk',
    publisher: 'Overlake Hospital',
    url: 'https://healthlibrary.overlakehospital.org/Library/DiseasesConditions/Adult/Bone/90,P02681',
  },
  owhChallenges: {
    title: 'Common breastfeeding challenges',
    publisher: 'US Office on Women’s Health',
    url: 'https://www.womenshealth.gov/breastfeeding/common-challenges/',
  },
  owhDepression: {
    title: 'Depression during and after pregnancy',
    publisher: 'US Office on Women’s Health',
    url: 'https://www.womenshealth.gov/publications/our-publications/fact-sheet/depression-pregnancy.html',
  },
  uiowaMastitis: {
    title: 'Management of mastitis',
    publisher: 'University of Iowa Health Care',
    url: 'https://uihc.org/educational-resources/management-mastitis',
  },
  weightLossReview: {
    title: 'A systematic review of newborn weight loss (abstract)',
    publisher: 'Noel-Weiss and others, 2008',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3091615/',
  },
  whoBreastfeeding: {
    title: 'Implementation of the Baby-friendly Hospital Initiative',
    publisher: 'World Health Organization',
    url: 'https://www.who.int/tools/elena/interventions/implementation-bfhi',
  },
  whoGrowthStandards: {
    title: 'Child Growth Standards: weight-for-age data',
    publisher: 'World Health Organization',
    url: 'https://github.com/WorldHealthOrganization/anthro',
  },
  wicLatch: {
    title: 'Steps and signs of a good latch',
    publisher: 'US Department of Agriculture, WIC',
    url: 'https://wicbreastfeeding.fns.usda.gov/steps-and-signs-good-latch',
  },
  wicPumping: {
    title: 'Pumping and storing your milk',
    publisher: 'Delaware WIC',
    url: 'https://delaware.wicresources.org/breastfeeding/pumping-and-storing-your-milk',
  },
} satisfies Record<string, Source>;
