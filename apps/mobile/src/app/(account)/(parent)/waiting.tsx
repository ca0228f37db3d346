export { WaitingScreen as default } from '../../../features/helpline/waiting-screen';
