import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Sheet } from '../sheets/Sheet';

/** `onSelect` receives `library` or `camera`, or null if the sheet is closed. */
export const PhotoSourceSheet = ({ maxCount, onSelect }) => (
  <Sheet title={maxCount > 1 ? 'Add photos' : 'Add a photo'} onClose={() => onSelect(null)}>
    <Row
      title="Choose from library"
      subtitle={maxCount > 1 && `Up to ${maxCount} photos`}
      label="Choose from library"
      leading={<IconTile icon="photo-library" />}
      onPress={() => onSelect('library')}
    />
    <Row
      title="Take a photo"
      leading={<IconTile icon="photo-camera" />}
      onPress={() => onSelect('camera')}
    />
  </Sheet>
);
