import { buildPreview } from '../../dev/scripts/preview-server';
import { buildRelay } from '../../dev/scripts/relay-process';

export default function buildProducts(): void {
  buildRelay();
  buildPreview();
}
