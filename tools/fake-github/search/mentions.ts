const NOT_PROSE = [
  /^[ >]*(`{3,}|~{3,})[^]*?(?:^[ >]*\1|(?![^]))/gm,
  /(?:^|\n\n)(?:(?: {4}|\t).*\n?)+/g,
  /<!--[^]*?-->/g,
  /<(code|pre|a)\b[^]*?<\/\1>/gi,
  /(?<!`)(`+)(?!`)[^]*?(?<!`)\1(?!`)/g,
  /\[[^[\]]*\]\([^)]*\)/g,
  /https?:\/\/\S+/g,
];

const MENTION = /(?<!\w)@([\w-]+(?:\/[\w-]+)?)(?![\w/-]|\.+\w)/g;

/** Whether `body` mentions a login or `org/team`. Quotes count; code and links do not. */
export function mentions(body: string, name: string): boolean {
  const wanted = name.toLowerCase();
  if (!body.includes('@') || !body.toLowerCase().includes(`@${wanted}`)) {
    return false;
  }
  const prose = NOT_PROSE.reduce((text, part) => text.replace(part, ' '), body);
  return Array.from(prose.toLowerCase().matchAll(MENTION)).some(
    match => match[1] === wanted,
  );
}
