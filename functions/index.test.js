const CONFIGURATION = {
  MAIL_FROM: 'Postreel <hello@postreel.example>',
  SUPPORT_ADDRESS: 'support@postreel.example',
  S3_BUCKET_URL: 'http://127.0.0.1/bucket',
  S3_REGION: 'ap-south-1',
  SMTP_URL: 'smtp://127.0.0.1',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
};

// Stands in for the functions, and returns the gateways that an invocation sees.
vi.mock('./src/createFunctions.js', async () => {
  const { onCall } = await import('firebase-functions/https');
  return { createFunctions: gateways => ({ readGateways: onCall(() => gateways) }) };
});
vi.mock('./src/firebase.js', () => ({ firestore: { collection: () => ({}) } }));

async function loadFunction(configuration) {
  Object.keys(CONFIGURATION).forEach(name => vi.stubEnv(name, configuration[name] ?? ''));
  vi.resetModules();
  return (await import('./index.js')).api.readGateways;
}

afterEach(() => vi.unstubAllEnvs());

test('loads without configuration, as a deployment does, and declares its secrets', async () => {
  const { __endpoint: endpoint } = await loadFunction({});
  expect(endpoint.secretEnvironmentVariables.map(secret => secret.key)).toEqual([
    'SMTP_URL',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
});

test('fails at start-up with the names of the missing values', async () => {
  const readGateways = await loadFunction({ ...CONFIGURATION, S3_REGION: '', SMTP_URL: '' });
  await expect(readGateways.run({})).rejects.toThrow('Missing configuration: S3_REGION, SMTP_URL.');
});

test('builds the gateways from the configuration', async () => {
  const gateways = await (await loadFunction(CONFIGURATION)).run({});
  expect(gateways.supportAddress).toBe(CONFIGURATION.SUPPORT_ADDRESS);
  expect(await gateways.mediaStore.getDownloadUrl('key')).toMatch(
    /^http:\/\/127.0.0.1\/bucket\/key\?.*X-Amz-Signature=/,
  );
});
