export { QueueScreen as default } from '../../features/consultant/queue-screen';
