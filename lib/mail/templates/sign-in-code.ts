import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@treadlight/domain/auth';

import type { MailMessage } from '../mailer';

export function renderSignInCodeMail(
  recipient: string,
  code: string,
  publicUrl: string,
): MailMessage {
  const paragraphs = [
    `Your Treadlight sign-in code is ${code}`,
    `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, you can ignore this e-mail.",
    `Treadlight\n${publicUrl}`,
  ];
  return { to: recipient, subject: 'Your Treadlight sign-in code', text: paragraphs.join('\n\n') };
}
