import { act, fireEvent, screen } from '@testing-library/react-native';

/**
 * Waits for the control, presses it, and applies the updates of its asynchronous handler.
 * `fireEventAsync` would wait for the handler itself, which may be waiting for a sheet's answer.
 */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}
