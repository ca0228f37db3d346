export { HelplineScreen as default } from '../../../../features/helpline/helpline-screen';
