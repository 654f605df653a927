// Builds the production Android and iOS bundles in build/, and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

function runProgram(program, programArguments) {
  execFileSync(program, programArguments, { stdio: 'inherit' });
}

fs.mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `build/index.${platform}.bundle`;
  const bytecodePath = `build/index.${platform}.hbc`;
  const options = [
    '--platform',
    platform,
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--minify',
    'false',
  ];
  runProgram('react-native', [
    'bundle',
    ...options,
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  ]);
  // As in a release build, the debug information goes to a source map instead of the bytecode.
  runProgram(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}
