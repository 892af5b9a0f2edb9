export const ROLE_LABELS = { manager: 'Manager', door: 'Door', bar: 'Bar', promoter: 'Promoter' };
