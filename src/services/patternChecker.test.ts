import { createFakeClock } from '../../test/fakes/fakeClock';
import type { PatternResult } from '../domain/audit/checkResults';
import type { PatternMatcher } from '../domain/audit/patternMatcher';
import { createPatternChecker, loadPatternMatcher } from './patternChecker';

describe('loadPatternMatcher', () => {
  let matchPattern: PatternMatcher;

  beforeAll(async () => {
    matchPattern = await loadPatternMatcher();
  });

  it.each([
    ['Summer2024!!', 'decoratedWord'],
    ['Password123!', 'decoratedWord'],
    ['P@ssw0rd2024!', 'decoratedWord'],
    ['P455w0rd2024!', 'decoratedWord'],
    ['Rutherford1984', 'decoratedWord'],
    ['#1PENGUINS!!', 'decoratedWord'],
    ['sharewareshareware12', 'decoratedWord'],
    ['JohnSmith1985!', 'decoratedWord'],
    ['MyPassword2024!', 'decoratedWord'],
    ['NewYork2024!!', 'decoratedWord'],
    ['ILoveMyDog2020', 'decoratedWord'],
    ['SummerWinter2024', 'decoratedWord'],
    ['LiverpoolFC1892', 'decoratedWord'],
    ['Dragon-Master1', 'decoratedWord'],
    ['CorneliaMarr1985', 'decoratedWord'],
    ['John.Smith85!', 'decoratedWord'],
    ['Müller1985!!', 'decoratedWord'],
    ['Mu\u0308ller1985!!', 'decoratedWord'],
    ['Contraseña123!', 'decoratedWord'],
    ['Straße2024!!', 'decoratedWord'],
    ['пароль123456', 'decoratedWord'],
    ['МойПароль2024', 'decoratedWord'],
    ['2024Summer2024!', 'decoratedWord'],
    ['Jennifer_19850312!', 'decoratedWord'],
    ['Jennifer12.03.1985!', 'decoratedWord'],
    ['Jennifer_1985-03-12!', 'decoratedWord'],
    ['Jennifer#12/03/85!', 'decoratedWord'],
    ['responsibility', 'commonPattern'],
    ['eric_cortez', 'commonPattern'],
    ['1qaz2wsx3edc', 'commonPattern'],
    ['2wsx3edc4rfv!', 'commonPattern'],
    ['@WSX3edc$RFV5tgb', 'commonPattern'],
    ['vfr4cde3xsw22024!', 'commonPattern'],
    ['poi;lk/.,098', 'commonPattern'],
    ['1qay2wsx3edc#', 'commonPattern'],
    ['3e4r5t6y7u8i!', 'commonPattern'],
    ['tomas.lind@gmail.com', 'commonPattern'],
    ['Tomas_Lind84@post.example.co.uk1!', 'commonPattern'],
    ['TOMAS.LIND@POST.EXAMPLE', 'commonPattern'],
    ['73946281@qq.com', 'commonPattern'],
    ['hd764nw5d7e1vbv', 'commonPattern'],
    ['aB1!aB1!aB1!aB1!', 'commonPattern'],
    ['abacus-abacus-abacus-abacus', 'commonPattern'],
    ['tK7$wq2Rm#xH9vLe', 'none'],
    ['2wsx3edcK7$q9Rm#xH', 'none'],
    ['tK7wq@2Rm.xH9vLe', 'none'],
    ['hupvEw-fodne1-qabjyg', 'none'],
    ['abacus-zebra-cactus-able-ability', 'none'],
    ['abacus-zebra-cactus-able-zebra', 'none'],
    ['Dog8#4!92$7%1&5', 'none'],
    ['Jennifer_73946281!', 'none'],
    ['GwaBildIteg6', 'none'],
    ['4Or0urne51n!', 'none'],
    ['XqvzWkjpTbfh27', 'none'],
    ['жЩфЫъЮэЦхЪ47', 'none'],
    ['CorrectHorseBatteryStaple27', 'none'],
    ['my aunt repairs nine tubas', 'none'],
  ])('classifies %s as %s', (password, expected) => {
    expect(matchPattern(password)).toBe(expected);
  });

  it('yields between the steps of loading', async () => {
    const events: string[] = [];

    await loadPatternMatcher(async () => void events.push('yield'));

    expect(events).toEqual(['yield', 'yield']);
  });

  it('leaves a weak password to the Weak finding', () => {
    expect(matchPattern('password')).toBe('none');
  });

  it('reads only the first 64 characters', () => {
    expect(matchPattern(`${'a'.repeat(64)}tK7$wq2Rm#xH9vLe`)).toBe('commonPattern');
  });
});

describe('createPatternChecker', () => {
  /** Returns the reported passwords and the yields in order. Each result takes `resultDurationMs`. */
  async function recordRun(passwords: string[], resultDurationMs: number): Promise<string[]> {
    const events: string[] = [];
    const clock = { ...createFakeClock(), yieldToEventLoop: async () => void events.push('yield') };
    const checker = createPatternChecker({ clock });
    await checker.matchPattern('loads the dictionaries');
    events.length = 0;
    await checker.checkPasswords(passwords, {
      signal: new AbortController().signal,
      onResult({ password }) {
        events.push(password);
        clock.advanceTime(resultDurationMs);
      },
    });
    return events;
  }

  it('yields at the start and after each 12 ms of work', async () => {
    expect(await recordRun(['a', 'b', 'c', 'd', 'e'], 6)).toEqual([
      'yield',
      'a',
      'b',
      'yield',
      'c',
      'd',
      'yield',
      'e',
    ]);
  });

  it('checks a repeated password once', async () => {
    expect(await recordRun(['a', 'b', 'a'], 0)).toEqual(['yield', 'a', 'b']);
  });

  it('does nothing for an empty list', async () => {
    expect(await recordRun([], 0)).toEqual([]);
  });

  it('reports no result after the signal aborts', async () => {
    const controller = new AbortController();
    const results: PatternResult[] = [];

    await createPatternChecker({ clock: createFakeClock() }).checkPasswords(
      ['Summer2024!!', 'Winter2024!!'],
      {
        signal: controller.signal,
        onResult(result) {
          results.push(result);
          controller.abort();
        },
      },
    );

    expect(results).toEqual([{ password: 'Summer2024!!', result: 'decoratedWord' }]);
  });
});
