import iconv from 'iconv-lite';

const DEFAULT_LIMITS = { timeoutMs: 15000, maxByteCount: 4 * 1024 * 1024 };
const HEADERS = {
  Accept: 'application/rss+xml, application/atom+xml, application/xml, text/xml, */*',
  'User-Agent': 'Postreel feed reader',
};

function decodeBody(body, contentType) {
  const declarations = `${contentType} ${body.toString('latin1', 0, 200)}`;
  const encoding = /(?:charset|encoding)=["']?([\w-]+)/i.exec(declarations)?.[1];
  return iconv.decode(body, encoding && iconv.encodingExists(encoding) ? encoding : 'utf8');
}

/** Returns the feed's text. `timeoutMs` covers the body too, and `maxByteCount` its decompressed size. */
export async function downloadFeed(url, limits) {
  const { timeoutMs, maxByteCount } = { ...DEFAULT_LIMITS, ...limits };
  const response = await fetch(url, { headers: HEADERS, signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`response status must be 2xx, received ${response.status}`);
  }
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new RangeError(`response body exceeds maxByteCount ${maxByteCount}`);
    }
    chunks.push(chunk);
  }
  return decodeBody(Buffer.concat(chunks), response.headers.get('content-type'));
}
