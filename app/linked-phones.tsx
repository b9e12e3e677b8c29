export { LinkedPhonesScreen as default } from '@/screens/LinkedPhonesScreen';
