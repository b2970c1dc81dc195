import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_LIMITS as limits } from './limits';

const SERVER_SOURCE_DIRECTORY = path.join(__dirname, '../../../../server/src');

/** Returns the expression that initializes the Rust constant `name`. */
function readServerConstant(fileName, name) {
  const source = readFileSync(path.join(SERVER_SOURCE_DIRECTORY, fileName), 'utf8');
  return source.match(new RegExp(`const ${name}: \\w+ =\\s+(.+);`))[1];
}

const rateLimitWindow = `Duration::from_mins(${limits.rateLimitMinutes})`;

test.each([
  ['IDLE_LIFETIME', 'db/sessions.rs', `Duration::from_hours(${limits.idleSessionDays} * 24)`],
  [
    'INVITATION_LIFETIME',
    'services/invitations.rs',
    `Duration::from_hours(${limits.invitationDays} * 24)`,
  ],
  ['LINK_LIFETIME', 'services/magic_links.rs', `Duration::from_mins(${limits.magicLinkMinutes})`],
  ['MAX_CODE_ATTEMPTS', 'services/magic_links.rs', String(limits.codeAttemptCount)],
  [
    'PASSWORD_RESET_WINDOW',
    'services/passwords.rs',
    `Duration::from_mins(${limits.passwordResetMinutes})`,
  ],
  [
    'PASSWORD_ATTEMPTS_PER_EMAIL',
    'services/rate_limits.rs',
    `RateLimit::new("password", ${limits.passwordAttemptCount}, ${rateLimitWindow})`,
  ],
  [
    'MAGIC_LINKS_PER_EMAIL',
    'services/rate_limits.rs',
    `RateLimit::new("magic-link", ${limits.magicLinkCount}, ${rateLimitWindow})`,
  ],
  [
    'DAILY_MAGIC_LINKS_PER_EMAIL',
    'services/rate_limits.rs',
    `RateLimit::new("magic-link-daily", ${limits.dailyMagicLinkCount}, Duration::from_hours(24))`,
  ],
])('help quotes the value of %s in %s', (name, fileName, expectedExpression) => {
  expect(readServerConstant(fileName, name)).toBe(expectedExpression);
});
