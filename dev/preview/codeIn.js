/** The one-time code in a mail's subject, or null. */
export const codeIn = mail => mail?.subject.match(/\b\d{6}\b/)?.[0] ?? null;
