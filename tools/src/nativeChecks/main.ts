import { checkAppBundle, checkServerBundle } from './bundleChecks';
import {
  checkDependencyVersions,
  checkDuplicateModules,
  checkLinkedModules,
  checkPermissions,
  checkPrebuild,
} from './projectChecks';

// No check needs Xcode or the Android SDK. The bundle checks read the output of `npm run build`.
const CHECK_BY_DESCRIPTION: Record<string, () => Promise<void>> = {
  'dependency versions match the Expo SDK': checkDependencyVersions,
  'the app declares exactly the expected permissions': checkPermissions,
  'no native module is installed twice': checkDuplicateModules,
  'native modules are linked on iOS': () => checkLinkedModules('ios'),
  'native modules are linked on Android': () => checkLinkedModules('android'),
  'the native projects can be generated': checkPrebuild,
  'the iOS bundle has no development file': () => checkAppBundle('ios'),
  'the Android bundle has no development file': () => checkAppBundle('android'),
  'the server bundle has no development file': checkServerBundle,
};

for (const [description, runCheck] of Object.entries(CHECK_BY_DESCRIPTION)) {
  try {
    await runCheck();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}
