export const MAX_PASS_QUANTITY = 6;

export const PASS_KINDS = {
  cover: { label: 'Cover', description: 'Entry paid ahead', skipsWaitlist: false },
  bypass: { label: 'Bypass', description: 'Skip the line', skipsWaitlist: true },
  girls_night: {
    label: 'Girls Night',
    description: 'Skip the line, with one drink on the house',
    skipsWaitlist: true,
  },
  vip: {
    label: 'VIP',
    description: 'A reserved spot, bottle service and drinks on the house',
    skipsWaitlist: true,
  },
};
