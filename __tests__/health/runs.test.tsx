import { render, screen } from '@testing-library/react-native';
import { Providers } from '../../src/app/providers/Providers';
import { RunsCard } from '../../src/features/health/components/RunsCard';
import { createHarness } from '../support/harness';

test.each([
  [[25_000, 0, 0, 0], true],
  [[0, 0, 25_000, 0], false],
])(
  'after background runs given %j ms, Sync health says that they end early: %s',
  async (times, said) => {
    const h = createHarness();
    await h.connect();
    for (const ms of times)
      await h.tracker.sync({
        trigger: 'background',
        deadline: h.clock.now() + ms,
      });
    await h.sync();
    await render(
      <Providers tracker={h.tracker}>
        <RunsCard />
      </Providers>,
    );
    await screen.findAllByTestId('sync-run');

    expect(screen.queryByText(/running out of time/) !== null).toBe(said);
  },
);
