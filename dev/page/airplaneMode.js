export function isAirplaneModeOn() {
  return localStorage.getItem('airplaneMode') === 'on';
}

/** Cuts or restores this browser's connection at the dev server, and tells the app. */
export async function setAirplaneMode(isOn) {
  await fetch('/dev/network', {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode: isOn ? 'offline' : 'online' }),
  });
  localStorage.setItem('airplaneMode', isOn ? 'on' : 'off');
  // A storage event reaches other frames only.
  window.dispatchEvent(new Event('storage'));
}
