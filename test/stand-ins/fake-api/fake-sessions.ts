import { randomInt, randomUUID } from 'node:crypto';

import type { TokenPair } from '@treadlight/domain/auth';

import { ProblemError } from '../../../lib/problem-error';
import { FakeAccount } from './fake-account';

interface Session {
  account: FakeAccount;
  accessTokens: string[];
  issuedRefreshTokens: string[];
  validRefreshTokens: string[];
}

export class FakeSessions {
  codesByEmail = new Map<string, string>();
  accountsByEmail = new Map<string, FakeAccount>();
  private sessions: Session[] = [];

  createCode(email: string): void {
    this.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
  }

  verifyCode(email: string, code: string): TokenPair {
    if (this.codesByEmail.get(email) !== code) {
      throw new ProblemError('code_invalid', 'That code is wrong or has expired.');
    }
    this.codesByEmail.delete(email);
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(email);
    this.accountsByEmail.set(email, account);
    const session: Session = {
      account,
      accessTokens: [],
      issuedRefreshTokens: [],
      validRefreshTokens: [],
    };
    this.sessions.push(session);
    return issueTokens(session);
  }

  refreshSession(refreshToken: string): TokenPair {
    const session = this.sessions.find(({ validRefreshTokens }) =>
      validRefreshTokens.includes(refreshToken),
    );
    if (!session) {
      this.endSession(refreshToken);
      throw new ProblemError('refresh_rejected', 'You have been signed out. Sign in again.');
    }
    session.validRefreshTokens = [refreshToken];
    return issueTokens(session);
  }

  endSession(refreshToken: string): void {
    this.sessions = this.sessions.filter(
      ({ issuedRefreshTokens }) => !issuedRefreshTokens.includes(refreshToken),
    );
  }

  endAllSessions(): void {
    this.sessions = [];
  }

  expireAccessTokens(): void {
    for (const session of this.sessions) session.accessTokens = [];
  }

  authenticateHeader(authorization = ''): FakeAccount {
    const accessToken = authorization.replace('Bearer ', '');
    const session = this.sessions.find(({ accessTokens }) => accessTokens.includes(accessToken));
    if (!session) throw new ProblemError('unauthenticated', 'Sign in to continue.');
    return session.account;
  }

  deleteAccount(account: FakeAccount): void {
    this.accountsByEmail.delete(account.user.email);
    this.sessions = this.sessions.filter((session) => session.account !== account);
  }
}

function issueTokens(session: Session): TokenPair {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  session.accessTokens.push(tokens.accessToken);
  session.issuedRefreshTokens.push(tokens.refreshToken);
  session.validRefreshTokens.push(tokens.refreshToken);
  return tokens;
}
