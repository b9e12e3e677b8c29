export { AddCameraScreen as default } from '@/screens/AddCameraScreen';
