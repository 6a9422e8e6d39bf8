import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentProps, type ComponentType } from 'react';
import { isRollup } from '../../core/alerts';
import { QuickStartScreen } from '../../features/onboarding/screens/QuickStartScreen';
import { ResetButton } from '../../features/settings/components/Reset';
import { PrivacyScreen } from '../../features/settings/screens/PrivacyScreen';
import { t, useTranslation } from '../../i18n';
import { OpenItemContext, type Routes } from '../../shared/navigation';
import { useSyncTriggers } from '../../shared/sync';
import { useSnapshot } from '../../shared/tracker';
import { closeSheets, CrashBoundary } from '../../shared/ui';
import { screens } from './screens';
import { useItemOpener } from './useItemOpener';
import { useNavigationTheme } from './useNavigationTheme';
import { useOpenRequests } from './useOpenRequests';

const Stack = createNativeStackNavigator<Routes>();
const pages = Object.entries(screens).map(([name, screen]) => (
  <Stack.Screen
    key={name}
    name={name as keyof Routes}
    getComponent={screen as () => ComponentType}
  />
));
const documentTitle = { formatter: () => t('common.appName') };

export function ScreenStack() {
  const hasServer = useSnapshot(({ servers }) => servers.length > 0);
  const loaded = useSnapshot(({ phase }) => phase === 'ready');
  const [mounted, setMounted] = useState(false);
  const container = useNavigationContainerRef<Routes>();
  const theme = useNavigationTheme();
  const openItem = useItemOpener(container);
  useOpenRequests(loaded && mounted, target => {
    closeSheets();
    if (isRollup(target))
      container.dispatch(StackActions.push('Rollup', { kind: target }));
    else openItem(target);
  });
  useSyncTriggers();

  return (
    <OpenItemContext value={openItem}>
      <NavigationContainer
        ref={container}
        theme={theme}
        documentTitle={documentTitle}
        onReady={() => setMounted(true)}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={framed}
        >
          {hasServer ? (
            pages
          ) : (
            <Stack.Screen
              name="QuickStart"
              getComponent={() => QuickStartScreen}
            />
          )}
          <Stack.Screen
            name="Privacy"
            getComponent={() => PrivacyScreen}
            // Closes it along with the screens beneath, or it would be left with no way back.
            navigationKey={String(hasServer)}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </OpenItemContext>
  );
}

const framed: ComponentProps<typeof Stack.Navigator>['screenLayout'] = ({
  navigation,
  children,
}) => (
  <ScreenFrame
    onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    lastResort={() => <ResetButton />}
  >
    {children}
  </ScreenFrame>
);

/** A change of language starts each screen afresh, since the compiler keeps the words and dates that it has worked out. */
function ScreenFrame(props: ComponentProps<typeof CrashBoundary>) {
  const { language } = useTranslation();
  return <CrashBoundary key={language} {...props} />;
}
