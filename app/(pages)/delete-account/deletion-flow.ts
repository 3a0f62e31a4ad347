import { tokenPairSchema } from '@treadlight/domain/auth';
import { problemSchema } from '@treadlight/domain/problem';

const CONNECTION_ERROR_MESSAGE =
  'We couldn’t reach Treadlight. Check your connection and try again.';

export interface DeletionState {
  step: 'email' | 'code' | 'deleted';
  email: string;
  errorMessage?: string;
}

class RejectionError extends Error {}

/** Submits the current step of the form and returns the next state. */
export async function advanceDeletion(
  state: DeletionState,
  form: FormData,
): Promise<DeletionState> {
  const email = String(form.get('email') ?? state.email);
  if (form.has('restart')) return { step: 'email', email };
  try {
    if (state.step === 'email') {
      await postJson('/auth/code', { email });
      return { step: 'code', email };
    }
    await deleteAccount(email, String(form.get('code')));
    return { step: 'deleted', email };
  } catch (error) {
    const errorMessage = error instanceof RejectionError ? error.message : CONNECTION_ERROR_MESSAGE;
    return { step: state.step, email, errorMessage };
  }
}

async function deleteAccount(email: string, code: string): Promise<void> {
  const response = await postJson('/auth/verify', { email, code });
  const { accessToken } = tokenPairSchema.parse(await response.json());
  await sendRequest('/me', {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

function postJson(path: string, body: object): Promise<Response> {
  return sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function sendRequest(path: string, options: RequestInit): Promise<Response> {
  const response = await fetch(path, options);
  if (!response.ok) throw new RejectionError(problemSchema.parse(await response.json()).detail);
  return response;
}
