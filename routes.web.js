// The first screen goes in the main bundle, which saves it two round trips.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';

// Every other screen is a bundle of its own, so that guests never download staff screens.
export const routes = require.context('./app', true, /\.js$/, 'lazy');
