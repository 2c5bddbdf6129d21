import type { Account, SignInResponse } from '@inventory/core';
import type { DemoOrder } from '@inventory/dev-server/demo/demoOrder';
import type { DevServer } from '@inventory/dev-server/devServer';
import type { DeviceState } from '@inventory/preview/src/deviceState';
import type { PhonePage } from '../browser/phonePage';
import type { UserActions } from '../browser/userActions';
import type { NetworkControls } from './networkControls';

export type ScenarioContext = PhonePage &
  UserActions &
  NetworkControls & { server: DevServer; session: SignInResponse };

/** One screen in one state. Each scenario has its own account and its own simulated phone. */
export type Scenario = {
  /** The prefix of the image files: the feature, then the state, in kebab case. */
  name: string;
  /** A main scenario is also captured on the small phone. */
  isMain?: boolean;
  /** The account exists, but the app starts at Welcome. */
  isSignedOut?: boolean;
  hasDemoInventory?: boolean;
  /** Purchases to add to the account. */
  orders?: DemoOrder[];
  /** Replaces fields of the account in each sync response, such as the Gmail connection. */
  accountOverrides?: Partial<Account>;
  deviceState?: Partial<DeviceState>;
  locale?: string;
  /** Runs before the app is launched. */
  prepare?: (context: ScenarioContext) => Promise<void>;
  /** The names of the controls to tap after the launch, in order. */
  taps?: (string | RegExp)[];
  /** Runs after `taps`. */
  interact?: (context: ScenarioContext) => Promise<void>;
  /** Text that identifies the state. The capture waits until it is visible. */
  expectedText?: string | RegExp;
  /** Matches a console error that the state causes on purpose, such as `/status of 403/`. */
  expectedConsoleError?: RegExp;
};
