/**
 * The PushGateway. Remote push needs a vendor, and Punchwell shares nothing with
 * third parties, so this registers nothing: reminders are scheduled on the phone.
 */
export const push = {
  async register() {},
  async unregister() {},
};
