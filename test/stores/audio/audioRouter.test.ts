import { createAudioRouter } from '@/stores/audio/audioRouter';
import { createNotificationsStore } from '@/stores/notifications';
import { createFakeServices } from '@/test/fakes/services';
import { PLAIN_PROGRAM } from '@/test/support/audio/syncSimulation';

function createRouter() {
  const services = createFakeServices();
  const router = createAudioRouter(
    services,
    createNotificationsStore(),
    services.videoPlayer.createPlayer('main'),
  );
  return { router, player: services.videoPlayer.getPlayer(), graphs: services.audioOutput.graphs };
}

test('in direct mode the sleep fade lowers the volume of the player', () => {
  const { router, player } = createRouter();

  router.setRoute({ program: null, settings: { volume: 1 }, outputGain: 0.25 });

  expect(player.state.volume).toBe(0.25);
});

test('in processed mode the sleep fade lowers the output of the graph', () => {
  const { router, player, graphs } = createRouter();

  router.setRoute({ program: PLAIN_PROGRAM, settings: { volume: 2 }, outputGain: 0.25 });

  expect([player.state.volume, graphs[0].outputGain]).toEqual([0, 0.25]);
});
