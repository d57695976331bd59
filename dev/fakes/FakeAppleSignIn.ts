import type {AppleCredential, AppleSignIn} from '../../src/platform/device';

interface AppleAccount {
  subject: string;
  email: string | null;
  fullName: string | null;
}

export class FakeAppleSignIn implements AppleSignIn {
  isSupported = true;
  /** The account that signs in. Null simulates a cancellation. */
  account: AppleAccount | null = {
    subject: 'fake-apple-user',
    email: 'avery.cole@example.com',
    fullName: 'Avery Cole',
  };

  /** The unsigned token is the one that the server's FakeAppleIdentityProvider accepts. */
  async requestCredential(nonce: string): Promise<AppleCredential | null> {
    if (!this.account) {
      return null;
    }
    const {subject, email, fullName} = this.account;
    return {
      identityToken: JSON.stringify({sub: subject, email, nonce}),
      authorizationCode: `code-${subject}`,
      fullName,
    };
  }
}
