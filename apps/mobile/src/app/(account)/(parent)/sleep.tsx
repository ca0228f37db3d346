export { SleepScreen as default } from '../../../features/sleep/sleep-screen';
