import { reportServiceChecks } from './provider-checks/check-report.js';
import { CHECKED_SERVICES } from './provider-checks/services.js';

let failureCount = 0;
for (const service of CHECKED_SERVICES) {
  failureCount += await reportServiceChecks(service, process.env, console.log);
}
console.log(`\nFailed checks: ${failureCount}`);
process.exitCode = failureCount === 0 ? 0 : 1;
