export { CameraSettingsScreen as default } from '@/screens/CameraSettingsScreen';
