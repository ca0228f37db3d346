export { YourCallsScreen as default } from '../../../features/helpline/your-calls-screen';
