import { LOOPBACK_HOST, PORTS } from '../addresses';
import { createFakeServices } from './fake-services';

const { app } = createFakeServices(
  () => new Date(),
  { latencyMs: 250, tokenDelayMs: 12 },
  process.env.FAKE_STORE_DATA_PATH,
);

app.listen(PORTS.fakeServices, LOOPBACK_HOST, (error) => {
  if (error) throw error;
});
