export { PairingScreen as default } from '../../../features/pumping/pairing-screen';
