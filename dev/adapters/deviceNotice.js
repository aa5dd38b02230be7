const NOTICE_TITLES = {
  shareText: 'A phone opens its share sheet with:',
  addEvent: 'A phone opens its calendar with:',
  dialPhone: 'A phone opens its dialer with:',
  openSettings: "A phone opens the app's system settings.",
};

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows what the phone's system UI would have received. The styles are in public/index.html. */
export function showDeviceNotice(name, argument = '') {
  if (!NOTICE_TITLES[name]) return;
  const notice = createElement('div', { className: 'device-notice', role: 'status' });
  notice.append(
    createElement('button', { textContent: 'Close', onclick: () => notice.remove() }),
    createElement('strong', { textContent: NOTICE_TITLES[name] }),
    typeof argument === 'string' ? argument : JSON.stringify(argument, null, 2),
  );
  document.querySelector('.device-notice')?.remove();
  document.body.append(notice);
}
