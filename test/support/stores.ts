import { createStores, startStores } from '@/stores';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from '@/test/fakes/services';

/** Starts the stores on existing services, which is a relaunch when the services were used before. */
export async function launchStores(services: FakeServices) {
  const stores = createStores(services);
  await startStores(stores);
  return { services, stores, player: services.videoPlayer.getPlayer('main') };
}

export function createTestStores(options?: FakeServicesOptions) {
  return launchStores(createFakeServices(options));
}

/** Settles the promise chains of in-memory fakes, without running a timer. */
export async function flushPromises() {
  for (let turnIndex = 0; turnIndex < 200; turnIndex += 1) await Promise.resolve();
}
