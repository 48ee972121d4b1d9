const MOST_ANSWERS = 5000;

/**
 * Keeps the answers of a function of strings. Consulting a time zone is slow, and every plot in a
 * zone asks it about the same few days.
 */
export function remembered(work) {
  const answers = new Map();
  return (...strings) => {
    const key = strings.join(' ');
    if (answers.size > MOST_ANSWERS) answers.clear();
    if (!answers.has(key)) answers.set(key, work(...strings));
    return answers.get(key);
  };
}
