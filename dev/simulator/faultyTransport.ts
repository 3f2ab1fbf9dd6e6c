import { AxiosError, type AxiosAdapter } from 'axios';

import { FakeNetwork } from '../mobile/standins/fakeSystem';
import { InMemoryServer, ProblemResponse, type ServerFailure } from '../mobile/standins/server/InMemoryServer';
import type { SimulatedOs, World } from './SimulatedOs';

const FAILURES = ['lostReply', 'hang', 'captivePortal', new ProblemResponse(503, 'unavailable')] as const;
const ONE_WAY_LATENCY_MS = [20, 600] as const;

/** Returns `transport` behind a network with the latency, outages and failures of the profile. */
export function createFaultyTransport(world: World, os: SimulatedOs, transport: AxiosAdapter): AxiosAdapter {
  const { random, outages, trace } = world;
  const failingServer = new InMemoryServer(os.clock, new FakeNetwork());

  function drawFailure(): ServerFailure | undefined {
    if (outages.has('sessionExpired')) return new ProblemResponse(401, 'unauthenticated');
    return random.drawBoolean(world.profile.requestFailureRate) ? random.drawItem<ServerFailure>(FAILURES) : undefined;
  }

  return async (config) => {
    if (outages.has('offline')) throw new AxiosError('offline', AxiosError.ERR_NETWORK);
    const failure = drawFailure();
    trace(`${config.method} ${config.url} ${failure ?? ''}`);
    if (failure && failure !== 'lostReply') {
      failingServer.failure = failure;
      return failingServer.transport(config);
    }
    // A request travels on while its process is suspended or dead. Only its reply needs the process.
    await new Promise<void>((resolve) =>
      world.timeline.scheduleAfter(random.drawInteger(...ONE_WAY_LATENCY_MS), resolve),
    );
    const response = await transport(config);
    await os.waitFor(random.drawInteger(...ONE_WAY_LATENCY_MS));
    if (failure) throw new AxiosError('connection reset', AxiosError.ERR_NETWORK);
    return response;
  };
}
