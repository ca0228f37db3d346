export { TandemScreen as default } from '../../../features/tandem/tandem-screen';
