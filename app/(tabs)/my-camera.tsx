export { MyCameraScreen as default } from '@/screens/MyCameraScreen';
