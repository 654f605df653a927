// Checks the output of `npm run bundle`.
import fs from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_SIZE = 9e6;
const SHIPPED_PATH = /^(index\.js$|app\.json$|src\/|functions\/domain\/|node_modules\/)/;

function readSourceMap(platform) {
  const { sources, sourcesContent } = JSON.parse(
    fs.readFileSync(`build/index.${platform}.bundle.map`, 'utf8'),
  );
  // Metro's generated prelude is the one source that is not a file.
  return sources
    .map((source, index) => ({ source, content: sourcesContent[index] }))
    .filter(({ source }) => path.isAbsolute(source))
    .map(({ source, content }) => ({
      filePath: path.relative('.', source).replaceAll(path.sep, '/'),
      content,
    }));
}

describe.each(['android', 'ios'])('the %s bundle', platform => {
  let modules;
  const listPaths = () => modules.map(({ filePath }) => filePath);

  beforeAll(() => {
    modules = readSourceMap(platform);
  });

  test('holds nothing from dev/, tests/ or functions/src/', () => {
    expect(listPaths()).toContain('src/App.jsx');
    expect(listPaths().filter(filePath => !SHIPPED_PATH.test(filePath))).toEqual([]);
  });

  test('holds no test and no web build of React Native', () => {
    const unexpectedPath = /\.test\.jsx?$|node_modules\/(react-native-web|react-dom)\//;
    expect(listPaths().filter(filePath => unexpectedPath.test(filePath))).toEqual([]);
  });

  // With a CommonJS and an ES copy, Auth registers with an app that Firestore does not see.
  test('holds one copy of the Firebase app registry', () => {
    expect(listPaths().filter(filePath => filePath.includes('@firebase/app/dist/'))).toHaveLength(
      1,
    );
  });

  test.each(['auth', 'firestore'])('holds the React Native build of Firebase %s', name => {
    expect(listPaths()).toContainEqual(expect.stringMatching(`@firebase/${name}/dist/.*\\brn\\b`));
  });

  test('holds the compiled style sheet', () => {
    const styleSheet = modules.find(({ filePath }) => filePath.endsWith(`.cache/${platform}.js`));
    expect(styleSheet.content).toContain('--color-background');
  });

  test('compiles to less than 9 MB of Hermes bytecode', () => {
    expect(fs.statSync(`build/index.${platform}.hbc`).size).toBeLessThan(MAX_BYTECODE_SIZE);
  });
});
