import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

// A function's first call starts a process, which takes seconds on a busy computer.
configure({ asyncUtilTimeout: 45000 });

// The server answers when it will, so most state changes cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** The last match is the topmost: a slide-up panel is drawn after the screen beneath it. */
const topmost = (label) => screen.queryAllByLabelText(label).at(-1);

const enabled = (label) =>
  waitFor(() => {
    const control = topmost(label);
    if (!control) throw new Error(`Nothing on screen is labelled ${label}`);
    expect(control).toBeEnabled();
    return control;
  });

/** Waits for the control with this spoken name (text or pattern), then presses it. */
export async function tap(label) {
  const control = await enabled(label);
  await act(async () => void fireEvent.press(control));
}

export async function fill(label, text) {
  const input = await enabled(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Picks a day (`YYYY-MM-DD`) or a time (`HH:mm`). */
export async function pick(label, value) {
  await tap(new RegExp(`^${label}: `));
  await fill(label, value);
}

export async function openPlot(name, tab) {
  await tap(new RegExp(`^${name}`));
  if (tab) await tap(tab);
}
