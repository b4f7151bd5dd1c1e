import type {PushMessage, PushService, PushTarget} from '@midmar/core';

/** Records what is sent, and passes it to the listeners at once. */
export class FakePush implements PushService {
  readonly sent: (PushMessage & {userId: string})[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();

  registerToken(): Promise<string> {
    return Promise.resolve('fake-push-token');
  }

  onMessage(callback: (message: PushMessage) => void): () => void {
    this.listeners.add(callback);
    return () => this.listeners.delete(callback);
  }

  send(
    userId: string,
    title: string,
    body: string,
    target: PushTarget,
  ): Promise<void> {
    const seq = this.sent.filter(sent => sent.userId === userId).length + 1;
    const message = {
      seq,
      title,
      body,
      target,
      sentAt: new Date().toISOString(),
    };
    this.sent.push({...message, userId});
    this.listeners.forEach(listener => listener(message));
    return Promise.resolve();
  }
}
