import { usePreference } from '../AppContext';

/** The promoter code applied to an event. It is stored, so it survives signing in. */
export function usePromoterCode(eventId) {
  const [codeByEventId, setCodeByEventId] = usePreference('promoterCodes');
  return [
    codeByEventId[eventId],
    (code) => setCodeByEventId((codes) => ({ ...codes, [eventId]: code })),
  ];
}
