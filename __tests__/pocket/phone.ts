import { EventEmitter } from 'node:events';
import { axiosAdapter, FakeGitHub, routeHosts } from '../../tools/fake-github';
import { memorySecrets } from '../support/memorySecrets';
import { memoryStorage } from '../support/memoryStorage';
import { nativeModules } from './nativeModules';

export const MINUTE = 60_000;
const TASK = 'react-native-background-fetch';
const NOTIFEE_EVENT = 'app.notifee.notification-event';

export const settled = () => new Promise(resolve => setImmediate(resolve));

/** A phone on which index.js, the adapters and the libraries' JavaScript are real. */
export function createPhone(os: 'android' | 'ios', apiLevel = 34) {
  let time = Date.UTC(2027, 0, 6, 12);
  jest.spyOn(Date, 'now').mockImplementation(() => time);
  const github = new FakeGitHub({ now: () => time });
  let events, headless;

  function withNoScreen({ modules, currentState }) {
    jest.doMock('react-native', () => ({
      Platform: {
        OS: os,
        Version: apiLevel,
        select: choices => choices[os] ?? choices.default,
      },
      AppState: { currentState },
      AppRegistry: {
        registerComponent() {},
        registerHeadlessTask: (name, provider) => (headless[name] = provider),
      },
      NativeModules: modules,
      TurboModuleRegistry: {
        get: name => modules[name],
        getEnforcing: name => modules[name],
      },
      NativeEventEmitter: class {
        addListener(name, listener) {
          events.on(name, listener);
          return { remove: () => events.off(name, listener) };
        }
        removeAllListeners = name => events.removeAllListeners(name);
      },
    }));
  }

  const phone = {
    os,
    apiLevel,
    github,
    worlds: { 'api.github.com': github },
    storage: memoryStorage(),
    secrets: memorySecrets(),
    connection: { type: 'wifi', isConnected: true },
    tray: new Map(),
    /** If set, what was withdrawn goes on being listed until this is emptied. */
    lingering: undefined,
    intents: new Map(),
    intentOf: new Map(),
    permitted: true,
    /** How often the app has asked for the permission. */
    questions: 0,
    /** Every post that the system would have sounded. */
    sounds: [],
    channels: new Map(),
    categories: [],
    badge: 0,
    launchedBy: null,
    schedule: null,
    finishes: 0,
    /** Awaited around each post. */
    onPost: () => {},
    tracker: undefined,
    advance: ms => (time += ms),

    /** Starts a new process, as the system does. */
    start(currentState = 'background', install = withNoScreen) {
      jest.resetModules();
      events = new EventEmitter();
      headless = {};
      const modules = nativeModules(phone, events);
      jest.unmock('@notifee/react-native');
      jest.unmock('@react-native-community/netinfo');
      jest.unmock('react-native-background-fetch');
      install({ modules, currentState });
      require('axios').default.defaults.adapter = config =>
        axiosAdapter(routeHosts(phone.worlds))(config);
      require('../../index');
      phone.tracker = require('../../src/app/services/tracker').tracker;
      return phone.tracker;
    },

    /** Opens the app, adds a server and lets its first sync end. */
    async connect(host = 'github.com') {
      time += 10 * MINUTE;
      const tracker = phone.start('active');
      const bases = require('../../src/core/github/hosts').parseHost(host);
      const server = await tracker.servers.add({
        bases,
        token: 'ghp_fake',
        label: '',
        enabled: true,
      });
      await tracker.sync({ trigger: 'change' });
      time += MINUTE;
      return server;
    },

    /** Wakes the closed app for a background run, and waits until it calls `finish`. */
    async wake(arrange = _tracker => {}) {
      time += 15 * MINUTE;
      arrange(phone.start());
      phone.finishes = 0;
      const finished = new Promise(resolve => events.once('finish', resolve));
      if (os === 'ios')
        await new Promise(resolve => events.once('configure', resolve));
      phone.signal({ timeout: false });
      await finished;
      await settled();
      time += MINUTE;
    },

    signal: ({ timeout }) =>
      os === 'android'
        ? headless.BackgroundFetch()({ taskId: TASK, timeout })
        : events.emit('fetch', { taskId: TASK, timeout }),

    /** Presses a notification, or one of its buttons, while the app is not in front. */
    async press(shown, id = 'default') {
      const notification = phone.intents.get(phone.intentOf.get(shown.id));
      const event = {
        type: id === 'default' ? 1 : 2,
        detail: { notification, pressAction: { id } },
      };
      if (os === 'android') await headless[NOTIFEE_EVENT]()(event);
      else events.emit(`${NOTIFEE_EVENT}-background`, event);
      await settled();
    },

    /** The titles of what has sounded since this was last called. */
    heard: () => phone.sounds.splice(0).map(({ title }) => title),
    alerts: () =>
      [...phone.tray.values()].filter(({ android }) => !android?.groupSummary),
    /** An Android launcher adds up its notifications' numbers. */
    iconBadge: () =>
      os === 'ios'
        ? phone.badge
        : phone
            .alerts()
            .reduce((sum, { android }) => sum + (android.badgeCount || 1), 0),
    items: () => Object.values(phone.tracker.snapshot().items).flat(),
  };
  return phone;
}
