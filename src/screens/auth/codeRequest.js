/** Why a code may be in the mailbox although asking for one failed, or null if none can be. */
function doubtOf(error) {
  if (error.details?.codeSent) return 'enough';
  return {timeout: 'slow', mail_failed: 'failed'}[error.code] ?? null;
}

/**
 * Awaits a call that mails a code. If it failed and a code may have come all the same, gives the
 * `doubt` for `CodeEntry` to explain. Any other failure is thrown.
 */
export async function codeRequested(mutation) {
  const {error} = await mutation;
  const doubt = error && doubtOf(error);
  if (error && !doubt) throw error;
  return doubt;
}
