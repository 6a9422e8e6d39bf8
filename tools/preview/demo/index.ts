import { FakeGitHub } from '../../fake-github/fakeGitHub';
import { Writer } from '../../fake-github/workloads/writer';
import type { Item } from '../../fake-github/world/item';
import { DEMO_TOKEN } from '../addresses';
import { keepBusy } from './activity';
import { CATALOG } from './catalog';
import { addCompany } from './company';
import { addEveryday } from './everyday';
import { addLongReview } from './longReview';
import { addMyPulls } from './myPulls';
import { addRequests } from './requests';
import { addWaiting } from './waiting';

const SEED = 2024;

/** Fills a world with a busy morning for its `login`, and gives the items that are their turn. */
export function addBusyMorning(github: FakeGitHub): { myTurn: Item[] } {
  const company = addCompany(github);
  const writer = new Writer(SEED);
  CATALOG.forEach(entry => addEveryday(company, entry, writer));
  const myTurn = [
    addLongReview(company),
    ...addRequests(company),
    ...addMyPulls(company),
  ];
  addWaiting(company);
  return { myTurn };
}

/** A small company's GitHub, in which things keep happening. */
export function createDemo(now?: () => number): FakeGitHub {
  const github = new FakeGitHub({
    now,
    login: 'sam-rivers',
    token: DEMO_TOKEN,
    inlineAvatars: true,
  });
  addBusyMorning(github);
  keepBusy(github, new Writer(SEED));
  return github;
}
