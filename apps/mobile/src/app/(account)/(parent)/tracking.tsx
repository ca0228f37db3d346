export { TrackingScreen as default } from '../../../features/care/tracking-screen';
