export const VIEWER = 'sam-rivers';

export interface DemoRepo {
  name: string;
  firstNumber: number;
  checks: string[];
  /** Each is `title | label, label`. */
  pulls: string[];
  issues: string[];
}

/** The everyday items of a made-up company that builds a trip planner. */
export const CATALOG: DemoRepo[] = [
  {
    name: 'wayfare/mobile',
    firstNumber: 1284,
    checks: ['lint', 'unit tests', 'build (ios)', 'build (android)'],
    pulls: [
      'Cache map tiles for offline trips | enhancement, performance',
      'Fix the keyboard covering the date picker | bug, area: ui',
      'Add haptics when a stop is reordered | enhancement',
      'Bump the maps SDK from 11.4 to 11.6 | dependencies',
      'Announce delays to screen readers | area: ui',
    ],
    issues: [
      'Boarding pass is unreadable in dark mode | bug, area: ui',
      'Battery drains during live navigation | performance, priority: high',
      'Support landscape on tablets | enhancement, help wanted',
      'Crash when a trip has no stops | bug',
    ],
  },
  {
    name: 'wayfare/api',
    firstNumber: 862,
    checks: ['lint', 'unit tests', 'integration tests'],
    pulls: [
      'Page the bookings endpoint with cursors | area: api, performance',
      'Retry failed webhooks with backoff | enhancement',
      'Remove the v1 fares endpoint | area: api',
      'Add an index on itineraries.updated_at | performance',
      'Bump pg from 8.13.1 to 8.14.0 | dependencies',
    ],
    issues: [
      'Refunds round to the wrong cent in Swiss francs | bug, priority: high',
      'Rate-limit headers are missing on 429 | bug, area: api',
      'Proposal: idempotency keys for bookings | enhancement, area: api',
      'Search takes 4 s for multi-city trips | performance',
    ],
  },
  {
    name: 'wayfare/web',
    firstNumber: 2031,
    checks: ['lint', 'types', 'browser tests'],
    pulls: [
      'Redesign the checkout summary | area: ui, needs review',
      'Load the seat map only when it is opened | performance',
      'Keep search filters in the address bar | enhancement',
      'Tighten the content security policy | security',
      'Translate the help pages into Japanese | documentation',
    ],
    issues: [
      'Back button loses the chosen dates | bug',
      'Printed itineraries cut off the last day | bug, good first issue',
      'Let travellers share a read-only trip link | enhancement',
      'Calendar starts on Sunday in every locale | bug, area: ui',
    ],
  },
  {
    name: 'wayfare/design-system',
    firstNumber: 317,
    checks: ['lint', 'visual tests'],
    pulls: [
      'Add a compact variant of Button | enhancement, area: ui',
      'Raise the contrast of secondary text | area: ui',
      'Generate colour tokens from one source | enhancement',
      'Document when to use a sheet or a dialog | documentation',
    ],
    issues: [
      'Tooltip stays open after scrolling | bug, good first issue',
      'Icons blur at 125% zoom | bug, area: ui',
      'We need a range slider | enhancement, help wanted',
      'Focus ring is clipped inside Card | bug',
    ],
  },
  {
    name: 'wayfare/infra',
    firstNumber: 540,
    checks: ['validate', 'plan'],
    pulls: [
      'Move staging to the new cluster | needs review',
      'Rotate database credentials every 30 days | security',
      'Alert on queue age instead of queue length | enhancement',
      'Cache dependencies between CI runs | performance',
    ],
    issues: [
      'Nightly backup took 3 hours on Tuesday | priority: high',
      'Write a runbook for regional failover | documentation',
      'Preview environments are never cleaned up | bug',
      'Certificate for the status page expires soon | security',
    ],
  },
  {
    name: 'opentransit/timetable',
    firstNumber: 96,
    checks: ['test (linux)', 'test (macos)', 'test (windows)'],
    pulls: [
      'Parse departures after midnight | bug',
      'Stream large feeds instead of loading them whole | performance',
      'Add a quick start to the README | documentation, good first issue',
      'Release 3.2.0 | needs review',
    ],
    issues: [
      'Wrong arrival time on the night the clocks change | bug, help wanted',
      'Support wheelchair boarding information | enhancement',
      'Feeds with a byte order mark fail to load | bug, good first issue',
      'Roadmap for 4.0 | documentation',
    ],
  },
];
