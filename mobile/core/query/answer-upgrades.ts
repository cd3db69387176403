import { fromFirstRelease } from './first-release-answers';
import type { AnswerUpgrade } from './saved-queries';

/** Add one for each release in which a `persisted` answer changes its shape or its key. */
export const answerUpgrades: readonly AnswerUpgrade[] = [fromFirstRelease];
