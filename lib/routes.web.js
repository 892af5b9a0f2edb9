// One bundle per screen, so that guests never download staff screens.
export const routes = require.context('../app', true, /\.js$/, 'lazy');
