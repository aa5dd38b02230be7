import { emailSchema } from '@jemok/domain/contact.js';
import { parseFields } from './parseFields.js';

export function isOperator(staff) {
  return staff.partnerId === null;
}

/**
 * @param actor The staff member who makes the change, or null for the command line.
 * @param {{ email: string, partnerId: string | null }} account A null partnerId adds an operator.
 */
export async function addStaff(repositories, actor, { email, partnerId }) {
  const { values, problems } = parseFields({ email: emailSchema }, { email });
  if (problems.length > 0) return { problems };

  return repositories.runTransaction(async (transaction) => {
    const member = await transaction.staff.insert({ email: values.email, partnerId });
    if (!member) return { problems: [{ field: 'email', code: 'STAFF_EXISTS' }] };
    await transaction.auditEvents.insert(actor, { action: 'staffAdded', subject: member.email });
    return { member, problems: [] };
  });
}

/** Removes an account and its sessions, unless it is the last operator's. */
export function removeStaff(repositories, actor, { id, email }) {
  return repositories.runTransaction(async (transaction) => {
    // The lock stops two operators from removing each other at the same time.
    const operators = await transaction.staff.lockOperators();
    const isLastOperator = operators.length === 1 && operators[0].id === id;
    if (isLastOperator) return { problems: [{ code: 'LAST_OPERATOR' }] };

    if (await transaction.staff.delete(id)) {
      await transaction.auditEvents.insert(actor, { action: 'staffRemoved', subject: email });
    }
    return { problems: [] };
  });
}
