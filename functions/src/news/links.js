import { createHash } from 'node:crypto';

const MAX_URL_LENGTH = 1000;
const TRACKING_PARAMETER =
  /^(?:utm_.*|fbclid|gclid|igshid|mc_cid|mc_eid|ref|ref_src|from|source|ocid|cmpid|ito)$/i;

/** Returns `link` without its fragment and tracking parameters, or null unless it is an http(s) URL. */
export function cleanLink(link = '') {
  // CDATA leaves entities undecoded.
  const text = link.trim().replace(/&(?:amp|#0?38);/g, '&');
  if (!/^https?:\/\//i.test(text) || text.length > MAX_URL_LENGTH || !URL.canParse(text)) {
    return null;
  }
  const url = new URL(text);
  url.hash = '';
  [...url.searchParams.keys()]
    .filter(name => TRACKING_PARAMETER.test(name))
    .forEach(name => url.searchParams.delete(name));
  return url.href;
}

/** The id is the same for either protocol, and with or without `www.` or a trailing slash. */
export function getItemId(link) {
  const { host, pathname, searchParams } = new URL(link);
  searchParams.sort();
  const key = `${host.replace(/^www\./, '')}${pathname.replace(/\/$/, '')}?${searchParams}`;
  return createHash('sha256').update(key).digest('hex').slice(0, 24);
}
