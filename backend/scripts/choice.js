/** The value of the command-line option `--name`, which must be one of `choices`. */
export function choice(name, typed, choices) {
  const value = typed?.trim().toLowerCase();
  if (!choices.includes(value)) throw new Error(`--${name} must be one of: ${choices.join(', ')}.`);
  return value;
}
