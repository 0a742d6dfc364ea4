import { PORTS } from '../../../dev/addresses';
import { startProcesses } from '../../../dev/scripts/processes';
import { createLogStream } from '../../support/log-stream';

export default async function startStaticPreview() {
  const preview = {
    name: 'preview',
    command: 'node --import tsx dev/scripts/start-static-preview.ts',
    env: {},
    ports: [PORTS.staticPreview],
  };
  const { stop } = await startProcesses([preview], createLogStream());
  return stop;
}
