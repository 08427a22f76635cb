/**
 * Where a punch was sent from. A browser puts `Origin` on every POST, and no page or script can
 * take it off. The phone app sends none.
 */
export const sourceOf = ({headers}) => (headers.origin ? 'browser' : 'phone');
