import { isDoneSpray, liftedBans } from '@leafwall/core/spraying/intervals.js';
import { banText } from '../banText';
import { mergeNotices } from '../plotNames';

/** In sentences, what saving these drafts of done sprays takes out of the register and the bans. */
export function correctionEffects(drafts, { now, t, format }) {
  const notices = drafts.flatMap(({ plot, saved, fields }) => {
    const corrected = { ...saved, ...fields };
    const wording = { timeZone: plot.timeZone, t, format };
    const bans = liftedBans(saved, corrected, plot.timeZone, now).map(({ ban, before, after }) =>
      after
        ? t('operations.shortensBan', {
            before: banText(ban, before, wording),
            after: banText(ban, after, wording),
          })
        : t('operations.liftsBan', { ban: banText(ban, before, wording) }),
    );
    const messages = isDoneSpray(corrected) ? bans : [t('operations.leavesRegister'), ...bans];
    return messages.map((message) => ({ plot, message }));
  });
  return mergeNotices(notices, drafts.length, t).map(({ message }) => message);
}
