import { AwsV4Signer } from 'aws4fetch';
import { createSignedUrlStore, DEFAULT_URL_LIFETIME_SECONDS } from './createSignedUrlStore.js';

/** `bucketUrl` is the bucket's address on an S3-compatible server, in path or virtual-host style. */
export function createS3MediaStore({
  bucketUrl,
  region,
  accessKeyId,
  secretAccessKey,
  urlLifetimeSeconds = DEFAULT_URL_LIFETIME_SECONDS,
}) {
  return createSignedUrlStore(async (method, key, headers) => {
    const signer = new AwsV4Signer({
      url: `${bucketUrl.replace(/\/$/, '')}/${key}?X-Amz-Expires=${urlLifetimeSeconds}`,
      method,
      headers,
      service: 's3',
      region,
      accessKeyId,
      secretAccessKey,
      signQuery: true,
      // By default aws4fetch leaves Content-Length and Content-Type out of the signature.
      allHeaders: true,
    });
    return (await signer.sign()).url.href;
  });
}
