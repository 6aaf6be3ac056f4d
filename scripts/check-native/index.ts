// Checks what can be known about the phone builds without a platform SDK.
import { checkAutolinking } from './autolinking';
import { checkBundles } from './bundles';
import { checkNativeProjects } from './nativeProjects';
import { checkNativeSyntax } from './syntax';

const CHECKS = {
  'Swift and Kotlin syntax': checkNativeSyntax,
  autolinking: checkAutolinking,
  'generated iOS and Android projects': checkNativeProjects,
  'Hermes bundles': checkBundles,
};

for (const [name, check] of Object.entries(CHECKS)) {
  check();
  console.log(`ok ${name}`);
}
