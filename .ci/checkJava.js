// Runs javac on the patched USB library without the Android SDK. Compilation always fails, so the
// check is that every diagnostic is in javac-allowlist.txt. That finds syntax errors, missing
// imports, misspelled local names and local type errors. It cannot check a call into Android,
// React Native or usb-serial-for-android, nor build.gradle.
const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(
  __dirname,
  '../node_modules/react-native-usb-serialport-for-android',
  'android/src/main/java/com/bastengao/usbserialport',
);
const JAVAC_OPTIONS = [
  '-proc:none',
  '-Xmaxerrs',
  '9999',
  '-XDrawDiagnostics',
  '-XDshould-stop.ifError=FLOW',
];
const DIAGNOSTIC_PATTERN = /^(\w+\.java):(\d+):\d+: compiler\.err\.(.+)$/gm;
const UNRESOLVED_NAME_PATTERN = /^(?:cant\.resolve[\w.]*: kindname\.\w+,|doesnt\.exist:) (\w+)/;

/** Returns the imported class that the diagnostic is about, or else the diagnostic itself. */
function getAllowlistKey(fileName, lineNumber, diagnostic) {
  const lines = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').split('\n');
  const unresolvedName = UNRESOLVED_NAME_PATTERN.exec(diagnostic)?.[1];
  const importLine = lines.find(
    (line, index) =>
      line.startsWith('import ') &&
      (index === lineNumber - 1 || line.endsWith(`.${unresolvedName};`)),
  );
  return unresolvedName && importLine ? importLine.slice('import '.length, -1) : diagnostic;
}

const { error, stderr } = spawnSync(
  'javac',
  [...JAVAC_OPTIONS, ...fs.readdirSync(SOURCE_DIRECTORY)],
  {
    cwd: SOURCE_DIRECTORY,
    encoding: 'utf8',
  },
);
assert.ifError(error);

const diagnostics = [...stderr.matchAll(DIAGNOSTIC_PATTERN)];
assert.ok(diagnostics.length > 0, `javac printed no diagnostic in the expected format:\n${stderr}`);

const allowlist = fs.readFileSync(path.join(__dirname, 'javac-allowlist.txt'), 'utf8').split('\n');
const unexpectedDiagnostics = diagnostics
  .filter(
    ([, fileName, lineNumber, diagnostic]) =>
      !allowlist.includes(getAllowlistKey(fileName, Number(lineNumber), diagnostic)),
  )
  .map(([text]) => text);
assert.deepEqual(unexpectedDiagnostics, []);
console.log(`All ${diagnostics.length} javac diagnostics are in the allowlist.`);
