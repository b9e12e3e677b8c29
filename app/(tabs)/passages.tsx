export { PassagesScreen as default } from '@/screens/PassagesScreen';
