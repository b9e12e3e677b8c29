export { PassageDetailScreen as default } from '@/screens/PassageDetailScreen';
