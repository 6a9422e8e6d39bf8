import axios from 'axios';
import {
  axiosAdapter,
  FakeGitHub,
  type FakeGitHubOptions,
} from '../../tools/fake-github';

export const START = Date.UTC(2026, 2, 1, 12);

export function clientFor(github: FakeGitHub, token = github.token) {
  const http = axios.create({
    adapter: axiosAdapter(github),
    baseURL: 'https://api.github.com',
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: null,
  });
  const ask = async (query: string, variables = {}) =>
    (await http.post('/graphql', { query, variables })).data;
  /** Reads fields of one node, and fails on any error. */
  const read = async (node: { id: string; type: string }, fields: string) => {
    const { data, errors } = await ask(
      `{ node(id: "${node.id}") { ... on ${node.type} { ${fields} } } }`,
    );
    expect(errors).toBeUndefined();
    return data.node;
  };
  return { http, ask, read };
}

export function setUp(options: FakeGitHubOptions = {}) {
  let time = START;
  const github = new FakeGitHub({ now: () => time, ...options });
  const repo = github.addRepo('acme/app');
  const tick = (seconds = 1) => (time += seconds * 1000);
  return { github, repo, tick, ...clientFor(github) };
}
