import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const tokenStorage = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
