export const noticeFor = (source: string) =>
  `Generated from ${source} by \`npm run generate:native\`.`;

export const xmlFile = (source: string, lines: string[]) =>
  [`<!-- ${noticeFor(source)} -->`, ...lines, ''].join('\n');

export const jsonFile = (value: unknown) =>
  `${JSON.stringify(value, null, 2)}\n`;

export const indented = (lines: string[]) => lines.map(line => `    ${line}`);

export const resources = (source: string, lines: string[]) =>
  xmlFile(source, ['<resources>', ...indented(lines), '</resources>']);
