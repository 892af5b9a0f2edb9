// Per tab, so that one person can play guest, door and bar at once.
export const cacheStorage = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};

export const tokenStorage = cacheStorage;
