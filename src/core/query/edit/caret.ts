/** Where the caret stands after an edit: before the part that both texts end with. */
export function caretAfterEdit(before: string, after: string): number {
  let [old, caret] = [before.length, after.length];
  // An edit at the end can repeat the last letter.
  if (after.startsWith(before) || before.startsWith(after)) {
    return caret;
  }
  while (old > 0 && caret > 0 && before[old - 1] === after[caret - 1]) {
    old--;
    caret--;
  }
  return caret;
}
