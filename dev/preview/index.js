import { createPreviewServices } from './createPreviewServices';
import { startPreview } from './startPreview';

startPreview(createPreviewServices());
