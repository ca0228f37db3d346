export { PumpScreen as default } from '../../../features/pumping/pump-screen';
