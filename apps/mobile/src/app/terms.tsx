export { TermsScreen as default } from '../features/subscription/terms-screen';
