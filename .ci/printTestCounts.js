// Usage: node printTestCounts.js REPORT_DIRECTORY, a directory of Jest --json reports.
const fs = require('node:fs');
const path = require('node:path');

const reportDirectory = process.argv[2];
let passedCount = 0;
let failedCount = 0;
for (const fileName of fs.readdirSync(reportDirectory)) {
  const report = JSON.parse(fs.readFileSync(path.join(reportDirectory, fileName), 'utf8'));
  passedCount += report.numPassedTests;
  // A suite that fails to load reports no tests, so it counts as one failure.
  failedCount += report.numFailedTests + report.numRuntimeErrorTestSuites;
}
console.log(`${passedCount} passed, ${failedCount} failed`);
