import './global.css';

import { ExpoRoot } from 'expo-router';

const routes = require.context('../app');

export const Root = () => <ExpoRoot context={routes} />;
