import { nodeId } from './ids';
import type { Login, World } from './world';

export const REACTIONS = [
  'THUMBS_UP',
  'THUMBS_DOWN',
  'LAUGH',
  'HOORAY',
  'CONFUSED',
  'HEART',
  'ROCKET',
  'EYES',
] as const;

export type Reaction = (typeof REACTIONS)[number];

/** Text that someone wrote: an item, a comment or a review. */
export abstract class Post {
  readonly world: World;
  readonly serial: number;
  readonly id: string;
  author: Login;
  body: string;
  createdAt: number;
  updatedAt: number;
  lastEditedAt: number | null = null;
  reactions: { by: string; content: Reaction }[] = [];

  constructor(world: World, idPrefix: string, author: Login, body: string) {
    this.world = world;
    this.serial = world.serial();
    this.id = nodeId(idPrefix, this.serial);
    this.author = author;
    this.body = body;
    this.createdAt = this.updatedAt = world.time();
  }

  /** The web address, without its origin. */
  abstract get path(): string;

  /** Null while it is part of a pending review. */
  get publishedAt(): number | null {
    return this.createdAt;
  }

  /** Moves `updatedAt` to now, never backwards. */
  touch(): this {
    this.updatedAt = Math.max(this.updatedAt, this.world.time());
    return this;
  }

  edit(body: string): this {
    this.body = body;
    this.lastEditedAt = this.world.time();
    return this.touch();
  }

  /** Moves no `updatedAt`. */
  react(by: string, content: Reaction = 'THUMBS_UP'): this {
    this.unreact(by, content).reactions.push({ by, content });
    return this;
  }

  unreact(by: string, content: Reaction = 'THUMBS_UP'): this {
    this.reactions = this.reactions.filter(
      reaction => reaction.by !== by || reaction.content !== content,
    );
    return this;
  }
}
