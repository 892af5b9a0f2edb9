// A browser has no keychain. The server's content security policy keeps other scripts from the token.
export { cacheStorage as tokenStorage } from './cacheStorage';
