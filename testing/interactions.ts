import { act, fireEvent, screen } from '@testing-library/react-native';

type Role = 'button' | 'radio' | 'tab' | 'checkbox';

/** Waits for the one enabled control with `role` and `name`, and presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Returns whether the element with `text` is rendered again during `action`. */
export async function isRerenderedBy(text: string | RegExp, action: () => Promise<unknown>) {
  // Each render gives the host element a new props object.
  const previousProps = screen.getByText(text).props;
  await action();
  return screen.getByText(text).props !== previousProps;
}
