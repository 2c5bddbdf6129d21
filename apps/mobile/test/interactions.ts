import { fireEvent, screen } from '@testing-library/react-native';

// Each function waits for its element, so a test needs no explicit wait after navigating.

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Matches by prefix, because the name of a tab with a badge includes the badge's count. */
export async function pressTab(label) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${label}`) }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
