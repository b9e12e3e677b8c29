export { SetupScreen as default } from '@/screens/SetupScreen';
