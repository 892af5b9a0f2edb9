export const consoleReporter = { record: (error) => console.warn(error) };
