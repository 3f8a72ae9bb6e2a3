const MAX_MESSAGE_COUNT = 200;

/** A mailer that keeps the latest messages in memory, newest first. */
export function createMailbox(clock) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.unshift({ ...message, id: crypto.randomUUID(), sentAt: clock.now() });
      messages.splice(MAX_MESSAGE_COUNT);
    },
  };
}
