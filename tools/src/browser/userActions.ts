import type { FileChooser, Locator, Page } from 'playwright-core';

const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

/** A string matches the whole accessible name or, for a row, one of its texts. */
type ControlName = string | RegExp;

export type UserActions = {
  /** Returns the first matching control in the topmost sheet, or on the screen if none is open. */
  getControl: (name: ControlName) => Locator;
  tapControl: (name: ControlName) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  /** Taps a shutter or picker control and answers its file chooser with `files`. */
  chooseFiles: (name: ControlName, files: Parameters<FileChooser['setFiles']>[0]) => Promise<void>;
  /** A string matches any part of a visible text, ignoring case. */
  waitForText: (text: string | RegExp) => Promise<void>;
};

export function createUserActions(page: Page): UserActions {
  const topmostLayer = page.locator('#root, [aria-modal="true"]').last();

  function getControlsByRole(role: (typeof CONTROL_ROLES)[number], name: ControlName): Locator {
    const controlsWithText = topmostLayer
      .getByRole(role)
      .filter({ has: page.getByText(name, { exact: true }) });
    return topmostLayer.getByRole(role, { name, exact: true }).or(controlsWithText);
  }

  function getControl(name: ControlName): Locator {
    return CONTROL_ROLES.map((role) => getControlsByRole(role, name))
      .reduce((union, controls) => union.or(controls))
      .first();
  }

  return {
    getControl,
    tapControl: (name) => getControl(name).tap(),
    fillField: (label, text) =>
      topmostLayer
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .fill(text),
    async chooseFiles(name, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getControl(name).tap(),
      ]);
      await fileChooser.setFiles(files);
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
