import { json } from '../http/replies';
import type { FakeResponse, HeaderMap } from '../http/types';

function linkHeader(address: URL, page: number, last: number): HeaderMap {
  const relations = {
    ...(page > 1 && { prev: page - 1 }),
    ...(page < last && { next: page + 1, last }),
    ...(page > 1 && { first: 1 }),
  };
  const link = Object.entries(relations).map(([relation, target]) => {
    address.searchParams.set('page', String(target));
    return `<${address.href}>; rel="${relation}"`;
  });
  return link.length > 0 ? { link: link.join(', ') } : {};
}

/** The page of `rows` that `url` asks for. */
export function pageOf<Row>(
  url: string,
  rows: Row[],
  toBody: (row: Row) => object,
): FakeResponse {
  const address = new URL(url);
  const size = Math.min(
    Number(address.searchParams.get('per_page')) || 30,
    100,
  );
  const page = Number(address.searchParams.get('page')) || 1;
  return json(
    200,
    rows.slice((page - 1) * size, page * size).map(toBody),
    linkHeader(address, page, Math.ceil(rows.length / size)),
  );
}
