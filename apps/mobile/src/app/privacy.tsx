export { PrivacyScreen as default } from '../features/subscription/privacy-screen';
