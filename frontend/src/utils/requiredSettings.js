/** Returns `settings`, or stops start-up and names those that are blank. */
export function requiredSettings(settings) {
  const missing = Object.keys(settings).filter((name) => !settings[name]);
  if (missing.length > 0) throw new Error(`Set ${missing.join(', ')} in frontend/.env.`);
  return settings;
}
