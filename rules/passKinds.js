export const MAX_PASS_QUANTITY = 6;

export const PASS_KINDS = {
  cover: { label: 'Cover', description: 'Entry paid ahead', skipsWaitlist: false },
  bypass: { label: 'Bypass', description: 'Skip the line', skipsWaitlist: true },
  girls_night: {
    label: 'Girls Night',
    description: 'Skip the line',
    skipsWaitlist: true,
  },
  vip: {
    label: 'VIP',
    description: 'No line, a reserved spot and bottle service',
    skipsWaitlist: true,
  },
};
