import { present } from '../model/collections';
import { feedsOf, isMerelyFound, type Repository } from '../model/repository';
import { positionOf } from '../store/positions';
import { queue } from '../store/queue';
import type { Reader } from '../store/slot';
import { rows } from '../store/tables';

/** A repository that the user neither watches nor has made a choice about is shown only while it has items. */
export const isShown = (reader: Reader, repo: Repository) =>
  (repo.origin !== 'unwatched' && !isMerelyFound(repo)) ||
  !rows.isEmpty(reader, repo);

export const firstProblemOf = (reader: Reader, repo: Repository) =>
  present([
    ...feedsOf(repo).map(feed => positionOf(reader, feed).problem),
    ...queue.all(reader, repo).map(entry => entry.problem),
  ])[0];
