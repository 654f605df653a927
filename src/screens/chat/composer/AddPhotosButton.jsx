import { useSelector } from 'react-redux';
import { MAX_PHOTO_COUNT } from '@postreel/functions/domain/chat/schemas';
import { getMediaKeyPrefix } from '@postreel/functions/domain/media/keys';
import { IconButton } from '../../../components/IconButton';
import { usePhotoPicker } from '../../../components/media/usePhotoPicker';
import { selectOrgId, selectUid } from '../../../store/session/sessionSlice';

export const AddPhotosButton = ({ projectId, photoCount, onAdd }) => {
  const scope = { orgId: useSelector(selectOrgId), uid: useSelector(selectUid) };
  const { pickPhotos, sheet } = usePhotoPicker({
    keyPrefix: getMediaKeyPrefix(scope, 'projects', projectId),
  });
  const remainingCount = MAX_PHOTO_COUNT - photoCount;
  return (
    <>
      <IconButton
        icon="add-photo-alternate"
        label="Add photos"
        color="muted"
        isDisabled={remainingCount === 0}
        onPress={async () => onAdd(await pickPhotos(remainingCount))}
      />
      {sheet}
    </>
  );
};
