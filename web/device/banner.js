const VISIBLE_MS = 8000;

const element = (tag, fields) =>
  Object.assign(document.createElement(tag), fields);

/** Shows a notification over the app, until it is tapped or a few seconds pass. */
export function showBanner({title, body}) {
  const banner = element('div', {
    className: 'notification',
    role: 'alert',
    onclick: () => banner.remove(),
  });
  banner.append(
    element('strong', {textContent: title}),
    element('span', {textContent: body}),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_MS);
}
