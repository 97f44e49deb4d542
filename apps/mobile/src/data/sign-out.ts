import { api } from './api';
import { endSession } from './session';

export interface SignOutStep {
  /** What signing out now would lose, as a sentence. The user is then asked first. */
  warning?: () => string | null;
  /** Runs while the session is still good. An expired session skips it, so unsent work survives that. */
  cleanUp?: () => unknown;
}

const steps = new Set<SignOutStep>();

export function onSignOut(step: SignOutStep): () => void {
  steps.add(step);
  return () => void steps.delete(step);
}

export const signOutWarnings = (): string[] => [...steps].flatMap((step) => step.warning?.() ?? []);

/** Signs this device out even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([...steps].map(async (step) => step.cleanUp?.()));
  // The request takes its token now.
  void api('POST /auth/sign-out').catch(() => undefined);
  await endSession('signedOut');
}
