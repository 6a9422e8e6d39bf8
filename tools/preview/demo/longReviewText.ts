import type { ChangedFile } from '../../fake-github/world/pull';
import type { ThreadOptions } from '../../fake-github/world/thread';
import { code } from './bodies';

export const DESCRIPTION = `## What changes

Edits made with no signal were dropped when the app closed. They now go to an **outbox** on the device, which is sent in order once there is a connection.

| Case | Before | After |
| --- | --- | --- |
| Edit in a tunnel | Lost on restart | Sent later |
| Two devices edit one stop | The last to connect wins | The last edit wins |

> [!NOTE]
> This is behind the \`outbox\` flag, which is off for 5.0.

## Checklist

- [x] Tests cover the change
- [x] Tried in flight mode
- [ ] Translations`;

export const FILES: ChangedFile[] = [
  {
    path: 'src/offline/outbox.ts',
    additions: 142,
    deletions: 0,
    changeType: 'ADDED',
  },
  {
    path: 'src/offline/outbox.test.ts',
    additions: 208,
    deletions: 0,
    changeType: 'ADDED',
  },
  { path: 'src/offline/merge.ts', additions: 37, deletions: 12 },
  {
    path: 'src/offline/retry.ts',
    additions: 9,
    deletions: 4,
    changeType: 'RENAMED',
  },
  {
    path: 'src/offline/memoryQueue.ts',
    additions: 0,
    deletions: 64,
    changeType: 'DELETED',
  },
  { path: 'src/trips/TripScreen.tsx', additions: 18, deletions: 3 },
  { path: 'docs/offline.md', additions: 26, deletions: 9 },
];

export const SEND_LOOP: ThreadOptions = {
  path: 'src/offline/outbox.ts',
  line: 4,
  diffHunk: `@@ -0,0 +1,142 @@
+export async function flush(store: Store) {
+  for (const edit of await store.pending()) {
+    await store.remove(edit.id);
+    await api.send(edit);`,
};

export const CLOCKS: ThreadOptions = {
  path: 'src/offline/merge.ts',
  line: 21,
  diffHunk: `@@ -18,5 +18,5 @@ export function merge(local: Stop, remote: Stop) {
   if (local.version === remote.version) {
     return local;
   }
-  return remote;
+  return local.editedAt > remote.editedAt ? local : remote;`,
};

export const BACKOFF: ThreadOptions = {
  path: 'src/offline/retry.ts',
  line: 8,
  diffHunk: `@@ -7,3 +7,3 @@
 export function delay(attempt: number) {
-  return 1000;
+  return 1000 * 2 ** attempt;`,
};

export const BACKOFF_SUGGESTION = `After a long flight this would wait for hours.

${code('suggestion', '  return Math.min(1000 * 2 ** attempt, 60_000);')}`;

export const BANNER: ThreadOptions = {
  path: 'src/trips/TripScreen.tsx',
  line: 64,
  diffHunk: `@@ -61,4 +61,5 @@ export function TripScreen({ trip }: Props) {
   return (
     <Screen>
       <TripHeader trip={trip} />
+      {unsent > 0 && <Banner>{unsent} changes not synced</Banner>}`,
};

export const previewBuild = (build: number) =>
  `### :iphone: Preview build ${build}\n\n| Platform | Size | Change |\n| --- | ---: | ---: |\n| iOS | 41.2 MB | +18 kB |\n| Android | 28.7 MB | +21 kB |`;
