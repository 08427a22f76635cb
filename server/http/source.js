/**
 * Where a punch was sent from. A browser puts `Origin` on every POST, and no page or script can
 * take it off. The phone app sends none.
 */
export function sourceOf({headers, user}) {
  if (user?.atKiosk) return 'kiosk';
  return headers.origin ? 'browser' : 'phone';
}
