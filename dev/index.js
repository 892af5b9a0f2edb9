import '@expo/metro-runtime';
import { registerHandstamp } from '../components/shell/registerHandstamp';
import { PaymentSheet } from './services/PaymentSheet';
import { devServices } from './services/devServices';

// The lazy context that the production web build uses breaks `expo start`.
const routes = require.context('../app', true, /\.js$/);

registerHandstamp({ routes, services: devServices, overlay: <PaymentSheet /> });
