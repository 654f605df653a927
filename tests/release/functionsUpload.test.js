import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const { source, ignore } = JSON.parse(fs.readFileSync('firebase.json', 'utf8')).functions;
const { dependencies } = JSON.parse(fs.readFileSync(`${source}/package.json`, 'utf8'));

const LOAD_ENTRY = "const { api } = await import('./index.js');";

let uploadDirectory;

/** Each pattern of firebase.json is a file name, optionally with a leading `*`. */
function isUploaded(filePath) {
  const name = path.basename(filePath);
  return !ignore.some(pattern =>
    pattern.startsWith('*') ? name.endsWith(pattern.slice(1)) : name === pattern,
  );
}

function linkDependency(name) {
  const linkPath = path.join(uploadDirectory, 'node_modules', name);
  const candidatePaths = [source, '.'].map(root => path.resolve(root, 'node_modules', name));
  fs.mkdirSync(path.dirname(linkPath), { recursive: true });
  fs.symlinkSync(candidatePaths.find(fs.existsSync), linkPath, 'junction');
}

/** Runs an ES module in the upload, with no configuration and no credentials. */
function runScript(script) {
  return spawnSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: uploadDirectory,
    encoding: 'utf8',
    env: { GCLOUD_PROJECT: 'demo-postreel', METADATA_SERVER_DETECTION: 'none' },
  });
}

beforeAll(() => {
  // Outside the repository, Node cannot fall back on the root node_modules.
  uploadDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'postreel-upload-'));
  fs.cpSync(source, uploadDirectory, { recursive: true, filter: isUploaded });
  Object.keys(dependencies).forEach(linkDependency);
});

afterAll(() => fs.rmSync(uploadDirectory, { recursive: true }));

test('the entry loads and exports the functions that the app calls', () => {
  const { stdout, stderr, status } = runScript(
    `${LOAD_ENTRY} console.log(JSON.stringify(Object.keys(api)));`,
  );
  expect(status, stderr).toBe(0);
  expect(JSON.parse(stdout)).toEqual(expect.arrayContaining(['applyMutations', 'runCommand']));
});

test('every module loads, including those that the entry imports on demand', () => {
  const modulePaths = ['src', 'domain'].flatMap(directory =>
    fs
      .readdirSync(path.join(uploadDirectory, directory), { recursive: true })
      .filter(filePath => filePath.endsWith('.js'))
      .map(filePath => `./${directory}/${filePath}`),
  );
  const { stderr, status } = runScript(
    `for (const modulePath of ${JSON.stringify(modulePaths)}) await import(modulePath);`,
  );
  expect(modulePaths).toContain('./src/reports/pdf/renderPdf.js');
  expect(status, stderr).toBe(0);
});

test('the first invocation names the missing configuration', () => {
  const { stderr } = runScript(`${LOAD_ENTRY} await api.runCommand.run({ data: {} });`);
  expect(stderr).toMatch(/Missing configuration: MAIL_FROM, SUPPORT_ADDRESS, .*SMTP_URL/);
});
