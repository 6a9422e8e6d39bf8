/** Works out each answer once. */
export function memo<Input, Output extends NonNullable<unknown>>(
  compute: (input: Input) => Output,
) {
  const known = new Map<Input, Output>();
  return (input: Input): Output => {
    let output = known.get(input);
    if (output === undefined) {
      output = compute(input);
      known.set(input, output);
    }
    return output;
  };
}
