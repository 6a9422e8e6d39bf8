import { itemKey, type ItemKey } from './item';

const ITEM_LINK =
  /^prtracker:\/\/item\/([\w%.~-]{1,200})\/([\w%=+.~-]{1,600})\/?$/i;
const SERVER_ID = /^[\w-]+$/;
/** Older node ids are plain base64. */
const NODE_ID = /^[\w=+/-]+$/;
const ESCAPE = /%([0-9a-f]{2})/gi;

/** Ids are ASCII, so this needs no UTF-8 and, unlike decodeURIComponent, cannot throw. */
const unescaped = (part: string) =>
  part.replace(ESCAPE, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );

/** A link that opens the item in the app. It can carry no action. */
export const linkTo = (key: ItemKey) => {
  const [serverId = '', ...nodeId] = key.split('/');
  return `prtracker://item/${encodeURIComponent(serverId)}/${encodeURIComponent(nodeId.join('/'))}`;
};

/** Any app can send a link, so all but the exact form of `linkTo` gives null. */
export const parseLink = (url: string): ItemKey | null => {
  const [, serverId = '', nodeId = ''] = (ITEM_LINK.exec(url) ?? []).map(
    unescaped,
  );
  return SERVER_ID.test(serverId) && NODE_ID.test(nodeId)
    ? itemKey(serverId, nodeId)
    : null;
};
