export { cacheStorage } from '../../lib/services/cacheStorage';
export { tokenStorage } from '../../lib/services/tokenStorage';
