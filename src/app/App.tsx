import { useEffect } from 'react';
import { DamagePrompt } from '../features/settings/components/DamagePrompt';
import { useSnapshot } from '../shared/tracker';
import { ScreenStack } from './navigation/ScreenStack';
import { TrailProvider } from './navigation/Trail';
import { Providers } from './providers/Providers';
import { tracker } from './services/tracker';
import { StartPage } from './StartPage';

export function App() {
  useEffect(() => {
    void tracker.open();
  }, []);
  return (
    <Providers tracker={tracker}>
      <Content />
    </Providers>
  );
}

function Content() {
  const phase = useSnapshot(snapshot => snapshot.phase);
  const damaged = useSnapshot(
    snapshot => snapshot.phase === 'ready' && snapshot.damage.length > 0,
  );
  return phase === 'firstRows' || phase === 'ready' ? (
    <>
      <TrailProvider>
        <ScreenStack />
      </TrailProvider>
      {damaged && <DamagePrompt />}
    </>
  ) : (
    <StartPage phase={phase} />
  );
}
