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
      'Cache map tiles for offline trips | kind/feature, area: offline',
      'Fix the keyboard covering the date picker | kind/bug, area: ui',
      'Add haptics when a stop is reordered | kind/feature',
      'Bump the maps SDK from 11.4 to 11.6 | dependencies',
      'Announce delays to screen readers | area: ui',
    ],
    issues: [
      'Boarding pass is unreadable in dark mode | kind/bug, area: ui',
      'Battery drains during live navigation | kind/perf, priority: high',
      'Support landscape on tablets | kind/feature, help wanted',
      'Crash when a trip has no stops | kind/bug',
    ],
  },
  {
    name: 'wayfare/api',
    firstNumber: 862,
    checks: ['lint', 'unit tests', 'integration tests'],
    pulls: [
      'Page the bookings endpoint with cursors | area: api, kind/perf',
      'Retry failed webhooks with backoff | kind/feature',
      'Remove the v1 fares endpoint | area: api',
      'Add an index on itineraries.updated_at | kind/perf',
      'Bump pg from 8.13.1 to 8.14.0 | dependencies',
    ],
    issues: [
      'Refunds round to the wrong cent in Swiss francs | kind/bug, priority: high',
      'Rate-limit headers are missing on 429 | kind/bug, area: api',
      'Proposal: webhooks for schedule changes | kind/feature, area: api',
      'Search takes 4 s for multi-city trips | kind/perf',
    ],
  },
  {
    name: 'wayfare/web',
    firstNumber: 2031,
    checks: ['lint', 'types', 'browser tests'],
    pulls: [
      'Redesign the checkout summary | area: ui, needs review',
      'Load the seat map only when it is opened | kind/perf',
      'Keep search filters in the address bar | kind/feature',
      'Tighten the content security policy | security',
      'Translate the help pages into Japanese | kind/docs',
    ],
    issues: [
      'Back button loses the chosen dates | kind/bug',
      'Printed itineraries cut off the last day | kind/bug, good first issue',
      'Let travellers share a read-only trip link | kind/feature',
      'Calendar starts on Sunday in every locale | kind/bug, area: ui',
    ],
  },
  {
    name: 'wayfare/design-system',
    firstNumber: 317,
    checks: ['lint', 'visual tests'],
    pulls: [
      'Add a compact variant of Button | kind/feature, area: ui',
      'Raise the contrast of secondary text | area: ui',
      'Generate colour tokens from one source | kind/feature',
      'Document when to use a sheet or a dialog | kind/docs',
    ],
    issues: [
      'Tooltip stays open after scrolling | kind/bug, good first issue',
      'Icons blur at 125% zoom | kind/bug, area: ui',
      'We need a range slider | kind/feature, help wanted',
      'Focus ring is clipped inside Card | kind/bug',
    ],
  },
  {
    name: 'wayfare/infra',
    firstNumber: 540,
    checks: ['validate', 'plan'],
    pulls: [
      'Move staging to the new cluster | needs review',
      'Rotate database credentials every 30 days | security',
      'Alert on queue age instead of queue length | kind/feature',
      'Cache dependencies between CI runs | kind/perf',
    ],
    issues: [
      'Nightly backup took 3 hours on Tuesday | priority: high',
      'Write a runbook for regional failover | kind/docs',
      'Preview environments are never cleaned up | kind/bug',
      'Certificate for the status page expires soon | security',
    ],
  },
  {
    name: 'opentransit/timetable',
    firstNumber: 96,
    checks: ['test (linux)', 'test (macos)', 'test (windows)'],
    pulls: [
      'Parse departures after midnight | kind/bug',
      'Stream large feeds instead of loading them whole | kind/perf',
      'Add a quick start to the README | kind/docs, good first issue',
      'Release 3.2.0 | needs review',
    ],
    issues: [
      'Wrong arrival time on the night the clocks change | kind/bug, help wanted',
      'Support wheelchair boarding information | kind/feature',
      'Feeds with a byte order mark fail to load | kind/bug, good first issue',
      'Roadmap for 4.0 | kind/docs',
    ],
  },
];
