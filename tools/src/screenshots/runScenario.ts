import { createAccount } from '../browser/createAccount';
import { openPhonePage } from '../browser/phonePage';
import type { PreviewEnvironment } from '../browser/previewEnvironment';
import { createUserActions } from '../browser/userActions';
import { captureScreenshot, captureScreenshots } from './captureScreenshots';
import { createNetworkControls } from './networkControls';
import type { Scenario, ScenarioContext } from './scenario';
import { seedInventory } from './seedInventory';

const STEP_TIMEOUT_MS = 60_000;

/** Returns an array to which each unexpected console error and uncaught exception is appended. */
function collectPageErrors(context: ScenarioContext, scenario: Scenario): string[] {
  const pageErrors: string[] = [];
  context.page.on('pageerror', (error) => pageErrors.push(`Uncaught ${String(error)}`));
  context.page.on('console', (message) => {
    const { url } = message.location();
    const isExpected =
      context.isInjectedFailure(url) || scenario.expectedConsoleError?.test(message.text());
    if (message.type() === 'error' && !isExpected) {
      pageErrors.push(`Console error: ${message.text()} (${url})`);
    }
  });
  return pageErrors;
}

async function prepareScenario(context: ScenarioContext, scenario: Scenario): Promise<void> {
  await seedInventory(context, scenario);
  const initialSession = scenario.isSignedOut ? null : context.session;
  await context.setDeviceState({ initialSession, ...scenario.deviceState });
  if (scenario.accountOverrides) {
    await context.overrideAccount(scenario.accountOverrides);
  }
  await scenario.prepare?.(context);
}

/** A step that ran before the first sync would act on an empty inventory. */
async function waitForSeededInventory(
  { page }: ScenarioContext,
  scenario: Scenario,
): Promise<void> {
  const { hasDemoInventory, orders, deviceState } = scenario;
  const isSeeded = hasDemoInventory === true || orders !== undefined;
  const faultyQueryPattern = deviceState?.stalledQueryPattern ?? deviceState?.failingQueryPattern;
  if (isSeeded && !faultyQueryPattern) {
    await page.getByLabel(/^Total value/).waitFor();
  }
}

async function performSteps(context: ScenarioContext, scenario: Scenario): Promise<void> {
  await context.launchApp();
  await waitForSeededInventory(context, scenario);
  for (const controlName of scenario.taps ?? []) {
    await context.tapControl(controlName);
  }
  await scenario.interact?.(context);
  if (scenario.expectedText) {
    await context.waitForText(scenario.expectedText);
  }
}

/**
 * Writes the scenario's images and resolves to its errors, so an empty array means success.
 * @param email - The address of the new account, which no other scenario may use.
 */
export async function runScenario(
  environment: PreviewEnvironment,
  scenario: Scenario,
  email: string,
): Promise<string[]> {
  const { server } = environment;
  const session = await createAccount(server, email);
  const phonePage = await openPhonePage(environment, scenario.locale);
  const { page } = phonePage;
  page.setDefaultTimeout(STEP_TIMEOUT_MS);

  const networkControls = createNetworkControls(page, server.apiUrl);
  const context = { ...phonePage, ...createUserActions(page), ...networkControls, server, session };
  const pageErrors = collectPageErrors(context, scenario);
  try {
    await prepareScenario(context, scenario);
    await performSteps(context, scenario);
    await captureScreenshots(phonePage, scenario);
    return [...pageErrors];
  } catch (error) {
    await captureScreenshot(phonePage, `failed/${scenario.name}`);
    return [...pageErrors, String(error)];
  } finally {
    // A request handler that is still running would otherwise reject when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await phonePage.close();
  }
}
