const REFRESH_INTERVAL_MS = 2000;

async function callDesk(path, body) {
  const options = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(`/dev/${path}`, options)).json();
}

function createElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

// An unchanged list is left alone, so that selected text stays selected.
function renderList(listId, entries) {
  const list = document.getElementById(listId);
  if (list.textContent === entries.flat().join('')) return;
  list.replaceChildren(
    ...entries.flatMap(([term, details]) => [
      createElement('dt', term),
      createElement('dd', details),
    ]),
  );
}

async function refreshDesk() {
  const [mail, pushes, clock] = await Promise.all(
    ['mail', 'push', 'clock'].map((path) => callDesk(path)),
  );
  renderList(
    'mail',
    mail.items.map(({ to, subject, text }) => [`${to}: ${subject}`, text]),
  );
  renderList(
    'push',
    pushes.items.map(({ token, title, body }) => [`${token}: ${title}`, body]),
  );
  document.getElementById('clock').textContent = new Date(clock.now).toString();
}

function readInput(input) {
  return input.type === 'checkbox' ? input.checked : Number(input.value);
}

const switchForm = document.getElementById('switches');
for (const [name, value] of Object.entries(await callDesk('switches'))) {
  Object.assign(switchForm.elements[name], { value, checked: value });
}
switchForm.addEventListener('change', ({ target }) =>
  callDesk('switches', { [target.name]: readInput(target) }),
);
switchForm.addEventListener('submit', (event) => event.preventDefault());

for (const button of document.querySelectorAll('button')) {
  button.addEventListener('click', async () => {
    const { minutes } = button.dataset;
    const { now } = await callDesk('clock');
    await callDesk('clock', { now: minutes ? Date.parse(now) + minutes * 60_000 : null });
    await refreshDesk();
  });
}

const { password, logins } = await callDesk('logins');
document.getElementById('password').textContent = password;
renderList(
  'logins',
  logins.map(({ email, description }) => [email, description]),
);
await refreshDesk();
setInterval(refreshDesk, REFRESH_INTERVAL_MS);
