import { buildServer } from '../../dev/backend/buildServer';
import { exportPreview } from './exportPreview';

export default function buildServerAndPreview(): void {
  // The workers inherit the variable, so they do not run Cargo again.
  process.env.KEIROKU_SERVER_BINARY = buildServer();
  exportPreview();
}
