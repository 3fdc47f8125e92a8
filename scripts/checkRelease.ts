import { findAutolinkingProblems } from './releaseChecks/autolinking';
import { findBundleProblems } from './releaseChecks/bundles';
import { findNativeProjectProblems } from './releaseChecks/nativeProjects';
import { runChecks } from './runChecks';

void runChecks({
  autolinking: findAutolinkingProblems,
  prebuild: findNativeProjectProblems,
  bundles: findBundleProblems,
});
