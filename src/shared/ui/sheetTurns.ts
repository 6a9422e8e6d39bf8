import { useSyncExternalStore } from 'react';

/**
 * iOS lets a screen, or a sheet, present one modal at a time, and silently drops a second.
 * So sheets with the same parent take turns: the latest to ask goes on once the last has left.
 */
export class SheetTurns {
  private waiting: string[] = [];
  private onScreen: string | undefined;
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isTaken = () => this.onScreen !== undefined;

  isTurnOf(id: string): boolean {
    return this.waiting.at(-1) === id && (this.onScreen ?? id) === id;
  }

  /** Returns the function that withdraws the request. */
  ask(id: string): () => void {
    this.waiting.push(id);
    this.notify();
    return () => {
      this.waiting = this.waiting.filter(other => other !== id);
      this.notify();
    };
  }

  enter(id: string): void {
    this.onScreen = id;
    this.notify();
  }

  leave(id: string): void {
    if (this.onScreen === id) {
      this.onScreen = undefined;
      this.notify();
    }
  }

  private notify(): void {
    this.listeners.forEach(listener => listener());
  }
}

/** The turns of sheets that are not inside another sheet. */
export const screenTurns = new SheetTurns();

export function useIsTaken(turns: SheetTurns): boolean {
  return useSyncExternalStore(turns.subscribe, turns.isTaken);
}
