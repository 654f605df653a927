import { isAirplaneModeOn, setAirplaneMode } from './airplaneMode.js';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_ITEM_COUNT = 15;

const phone = document.getElementById('phone');
const airplaneSwitch = document.getElementById('airplane-mode');

async function fetchJson(path) {
  return (await fetch(path)).json();
}

function createElement(tagName, ...children) {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

function createLoginButton({ displayName, description, email }) {
  const button = createElement('button', createElement('b', displayName), `\n${description}`);
  button.addEventListener('click', async () => {
    airplaneSwitch.checked = false;
    await setAirplaneMode(false);
    phone.src = `/?login=${encodeURIComponent(email)}`;
  });
  return button;
}

/** Lists the items at `path`. `describeItem` returns an item's summary line and its body. */
function pollInbox(elementId, path, describeItem) {
  let itemCount = 0;
  setInterval(async () => {
    const items = await fetchJson(path);
    if (items.length !== itemCount) {
      itemCount = items.length;
      const rows = items
        .slice(0, VISIBLE_ITEM_COUNT)
        .map(describeItem)
        .map(([summary, body]) =>
          createElement('details', createElement('summary', summary), body),
        );
      document.getElementById(elementId).replaceChildren(...rows);
    }
  }, POLL_INTERVAL_MS);
}

if (!document.cookie.includes('deviceId=')) {
  document.cookie = `deviceId=${crypto.randomUUID()}; path=/`;
}
airplaneSwitch.checked = isAirplaneModeOn();
airplaneSwitch.addEventListener('change', () => setAirplaneMode(airplaneSwitch.checked));
await setAirplaneMode(airplaneSwitch.checked);
phone.src = '/';

document
  .getElementById('logins')
  .append(...(await fetchJson('/dev/logins')).map(createLoginButton));
pollInbox('mails', '/dev/mail', mail => [`${mail.subject}\nto ${mail.to.join(', ')}`, mail.text]);
pollInbox('pushes', '/dev/pushes', push => [push.payload.title, push.payload.body]);
