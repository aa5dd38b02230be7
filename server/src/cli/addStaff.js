import { describeProblem, TEXTS } from '../backOffice/texts/index.js';
import { addStaff } from '../services/staffAccounts.js';
import { runCommand } from './runCommand.js';

await runCommand(async (repositories) => {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) throw new Error('Usage: npm run staff:add -- EMAIL');

  const { member, problems } = await addStaff(repositories, null, { email, partnerId: null });
  if (!member) throw new Error(`${email}: ${describeProblem(TEXTS.en, problems[0])}`);
  console.log(`Added the operator ${member.email}. Sign in at /back-office.`);
});
