export { WarningSignsScreen as default } from '../../../features/guidance/warning-signs-screen';
