export { PaywallScreen as default } from '../../../features/helpline/paywall-screen';
