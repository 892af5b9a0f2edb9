export const MAX_PARTY_SIZE = 8;

export function isInLine(entry) {
  return entry?.status === 'waiting' || entry?.status === 'called';
}
