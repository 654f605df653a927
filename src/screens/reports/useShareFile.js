import { Refusal } from '@postreel/functions/domain/Refusal';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that downloads a report's file and opens the share sheet, or rejects with a Refusal. */
export function useShareFile() {
  const { share, logError } = useServices();
  return async file => {
    try {
      await share.shareFile(file);
    } catch (error) {
      logError('Sharing a report file failed', error);
      throw new Refusal('share_failed', 'Couldn’t get the file onto this phone. Please try again.');
    }
  };
}
