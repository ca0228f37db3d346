export { BabyScreen as default } from '../../../features/babies/baby-screen';
