import { linkTo } from '../../../src/core/model/link';
import { captures, type Files } from '../files';
import { CONFIGURATIONS, readXcodeProject, TARGETS } from '../xcodeProject';

const PHONE_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

function* appleIdentifiers(files: Files, configuration: string) {
  const targetNamed = readXcodeProject(files);
  const identity = (name: string) => {
    const expand = (text: unknown) =>
      targetNamed(name).expand(text, configuration);
    const info = files.plist(expand('ios/$(INFOPLIST_FILE)'));
    const rights = files.plist(expand('ios/$(CODE_SIGN_ENTITLEMENTS)'));
    return {
      id: expand(info.CFBundleIdentifier),
      version: expand(
        `${info.CFBundleShortVersionString} ${info.CFBundleVersion}`,
      ),
      group: expand(info.AppGroup),
      entitled: expand(rights['com.apple.security.application-groups']),
      isWatchApp: info.WKApplication === true,
      companion: expand(info.WKCompanionAppBundleIdentifier),
    };
  };
  for (const { name, host } of TARGETS) {
    const own = identity(name);
    const where = `${name} (${configuration})`;
    if (!own.group.startsWith('group.') || own.group !== own.entitled) {
      yield `${where} is not entitled to its app group "${own.group}"`;
    }
    if (!host) continue;
    const carrier = identity(host);
    if (!own.id.startsWith(`${carrier.id}.`)) {
      yield `${where} needs an id under ${carrier.id}`;
    }
    if (own.group !== carrier.group)
      yield `${where} has another app group than ${host}`;
    if (own.version !== carrier.version)
      yield `${where} has another version than ${host}`;
    if (own.isWatchApp && own.companion !== carrier.id) {
      yield `${where} names another companion than ${carrier.id}`;
    }
  }
}

function* sharedNames(files: Files) {
  const { name } = JSON.parse(files.text('app.json')) as { name: string };
  const starters = [
    ...files.find('ios/PRTracker/SceneDelegate.swift'),
    ...files.find('android/app/**/MainActivity.kt'),
  ];
  for (const path of starters) {
    if (!files.text(path).includes(`"${name}"`)) {
      yield `${path} does not start the component ${name}`;
    }
  }

  const [scheme = ''] = linkTo('server/item').split(':');
  const urlTypes = files.plist('ios/PRTracker/Info.plist').CFBundleURLTypes;
  if (!JSON.stringify(urlTypes ?? []).includes(`"${scheme}"`)) {
    yield `Info.plist lacks the link scheme ${scheme}`;
  }
  if (
    !files.attributes(PHONE_MANIFEST, 'data', 'android:scheme').includes(scheme)
  ) {
    yield `${PHONE_MANIFEST} lacks the link scheme ${scheme}`;
  }

  const messages = files
    .find('android/shared/**/WearMessages.kt')
    .map(files.text);
  for (const manifest of files.find('android/*/src/main/AndroidManifest.xml')) {
    const prefixes = files.attributes(manifest, 'data', 'android:pathPrefix');
    for (const path of captures(messages.join(), /const val \w+ = "(.+)"/g)) {
      if (!prefixes.some(prefix => path.startsWith(prefix))) {
        yield `${manifest} does not listen for ${path}`;
      }
    }
  }
}

export function* checkIdentifiers(files: Files) {
  for (const configuration of CONFIGURATIONS) {
    yield* appleIdentifiers(files, configuration);
  }
  yield* sharedNames(files);
}
