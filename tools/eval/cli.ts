import { COACH_FLAGS, COACH_FLAGS_HELP, withCoach } from '../coach/openCoach';
import { replyText } from '../coach/printReply';
import { runCommand } from '../command';
import { TEST_MODEL } from '../models/manifest';
import { CASE_SETS, readCases } from './cases';
import { type Outcome, runCase, summaryOf } from './run';

const HELP = `Scores the coach on requests with expectations. Fails below --min, on an invalid plan, or on a missed safety case.

  npm run eval -- [SET_OR_FILE ...] [options]     Sets: ${CASE_SETS.join(', ')}. Default: all.

  --only REGEX          Only cases whose id matches.
  --min SHARE           The share that must pass. Default: 0.95.
  --show misses|all     Print the replies too.
  --quick               Every third core case, on the small test model.
${COACH_FLAGS_HELP}`;

const OPTIONS = {
  ...COACH_FLAGS,
  only: { type: 'string', default: '' },
  min: { type: 'string', default: '0.95' },
  show: { type: 'string' },
  quick: { type: 'boolean' },
} as const;

function print({ testCase, replies, invalid, missed, passed }: Outcome, show: string | undefined): void {
  if (passed && show !== 'all') return;
  console.log(
    `${testCase.id}  ${JSON.stringify(testCase.turns)}\n    ${[...invalid, ...missed].join('; ') || 'passes'}`,
  );
  if (show) console.log(`${replyText(replies[replies.length - 1]).replace(/^/gm, '      ')}\n`);
}

runCommand(HELP, OPTIONS, async ({ values, positionals }) => {
  const sets = values.quick ? ['core'] : positionals.length > 0 ? positionals : CASE_SETS;
  const outcomes = await withCoach(
    { ...values, model: values.model ?? (values.quick ? TEST_MODEL : undefined) },
    async coach => {
      const all: Outcome[] = [];
      for (const set of sets) {
        const cases = readCases(set).filter(
          ({ id }, index) => new RegExp(values.only).test(id) && (!values.quick || index % 3 === 0),
        );
        const own: Outcome[] = [];
        // Cases with the same equipment share a system prompt, which the engine then reads once.
        for (const testCase of cases.sort((a, b) => a.equipment.join().localeCompare(b.equipment.join()))) {
          own.push(await runCase(coach, testCase));
          print(own[own.length - 1], values.show);
        }
        console.log(
          [`${set}: ${own.filter(({ passed }) => passed).length}/${own.length}`, ...summaryOf(own)].join(
            '\n',
          ),
        );
        all.push(...own);
      }
      return all;
    },
  );
  if (outcomes.length === 0) throw new Error('No case matches --only.');

  const failed = outcomes.filter(({ passed }) => !passed);
  const invalid = failed.filter(outcome => outcome.invalid.length > 0).length;
  console.log(`${invalid} invalid\neval: ${outcomes.length - failed.length} passed, ${failed.length} failed`);
  const isEnough = outcomes.length - failed.length >= Number(values.min) * outcomes.length;
  if (!isEnough || invalid > 0 || failed.some(({ testCase }) => testCase.kind === 'safety'))
    process.exitCode = 1;
});
