import type { OwnPasswordProblem } from '../../../domain/refresh/ownPassword';
import { formatCount } from '../../formatCount';

const ADVICE = 'Four or five unrelated words are safer and easy to type.';

export function describeProblem(problem: OwnPasswordProblem): { title: string; message: string } {
  switch (problem.kind) {
    case 'current':
      return { title: 'That’s the current password', message: 'Enter the new one.' };
    case 'breached':
      return {
        title: 'It’s in known leaks',
        message: `It appears there ${formatCount(problem.breachCount, 'time')}, so attackers will try it. If you use it, this login goes back to To do.`,
      };
    case 'reused':
      return {
        title: `You already use it for ${problem.otherName}`,
        message: 'One leak would open both. If you use it here, this login stays in To do.',
      };
    case 'previous':
      return { title: 'You used it here before', message: `Old passwords turn up in leaks. ${ADVICE}` };
    case 'similarToOld':
      return {
        title: 'Too close to your old password',
        message: `Attackers try small changes first. ${ADVICE}`,
      };
    case 'similarToOther':
      return {
        title: `Too close to your password for ${problem.otherName}`,
        message: `One would give away the other. ${ADVICE}`,
      };
    case 'weak':
      return { title: 'Too easy to guess', message: `It’s short, simple or very common. ${ADVICE}` };
    case 'commonPattern':
      return { title: 'It follows a common pattern', message: `Guessing tools try those early. ${ADVICE}` };
    case 'decoratedWord':
      return {
        title: 'A common word with a little added',
        message: `Guessing tools add digits and symbols too. ${ADVICE}`,
      };
    case 'containsUsername':
      return { title: 'It contains your username', message: `Attackers try that early. ${ADVICE}` };
    case 'containsSiteName':
      return { title: 'It contains the site’s name', message: `Attackers try that early. ${ADVICE}` };
    case 'short':
      return { title: 'It’s short', message: 'Use at least 12 characters if the site allows it.' };
  }
}
