export { CaregiversScreen as default } from '../../../features/caregivers/caregivers-screen';
