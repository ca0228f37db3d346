export { BreastfeedScreen as default } from '../../../features/breastfeeding/breastfeed-screen';
