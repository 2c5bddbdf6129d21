import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// Each function waits for its element, so a test needs no explicit wait after navigating. It fires
// the event in the same tick as the query, because a render in between could unmount the element.

export async function pressControl(role, name) {
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export async function pressButton(name) {
  await pressControl('button', name);
}

/** Matches by prefix, because the name of a tab with a badge includes the badge's count. */
export async function pressTab(label) {
  await pressControl('tab', new RegExp(`^${label}`));
}

export async function fillField(label, text) {
  await waitFor(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
