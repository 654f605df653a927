import { Notice } from './Notice';
import { Placeholder } from './Placeholder';
import { Skeleton } from './Skeleton';

/** Ends a list that loads earlier rows as it scrolls. `status` is that of the last page. */
export const PagingFooter = ({ status, offlineMessage }) => (
  <>
    {status === 'loading' && <Skeleton rowCount={1} />}
    {status === 'offline' && <Notice tone="neutral" icon="cloud-off" message={offlineMessage} />}
    {status === 'failed' && <Placeholder status={status} />}
  </>
);
