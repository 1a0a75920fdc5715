/** Failing just after one of these leaves what failing just before it does. */
const onlyReads = (name, [request]) => ['read', 'exists'].includes(name) || request?.method === 'GET';

/** Wraps a device so that it can fail just before or just after any request, secret or file operation. */
export function interruptible(device) {
  let due;
  let dead = false;

  function step(...kinds) {
    const isDue = kinds.includes(due?.kind) && due.steps-- === 0;
    dead ||= isDue && due.kind === 'kill';
    if (dead || isDue) throw new Error('Interrupted');
  }
  const stepped =
    (port, name) =>
    async (...inputs) => {
      // A kill just before one operation leaves what a kill just after the last does.
      step('failure');
      const result = await port[name](...inputs);
      try {
        step(...(onlyReads(name, inputs) ? [] : ['failure', 'kill']));
      } catch (error) {
        await result?.close?.();
        throw error;
      }
      return result;
    };
  const allStepped = (port, names) => Object.fromEntries(names.map((name) => [name, stepped(port, name)]));

  return {
    ports: {
      ...device,
      transport: stepped(device, 'transport'),
      secrets: allStepped(device.secrets, ['read', 'write', 'remove']),
      sqlite: allStepped(device.sqlite, ['exists', 'open', 'setAside', 'erase']),
    },
    /** Resolves to whether the action got that far. After a kill, nothing works until the next launch. */
    async interrupt(interruption, action) {
      due = { ...interruption };
      const error = await action().catch((failure) => failure);
      const happened = due.steps < 0;
      due = undefined;
      if (!happened && error instanceof Error) throw error;
      return happened;
    },
  };
}

/**
 * Tells a story once for every point at which its `cut(phone, action)` can be interrupted: by one
 * failure, such as a lost reply, and then by a kill and a new launch.
 */
export function testInterrupted(title, story) {
  test.each(['failure', 'kill'])(`${title}, after a %s at any step`, async (kind) => {
    let steps = 0;
    for (let happened = true; happened; steps++) {
      await story(async (phone, action) => {
        happened = await phone.interrupt({ kind, steps }, action);
        if (kind === 'kill') await phone.launch();
        else if (phone.state.status === 'failed') await phone.account.start();
      }).catch((cause) => {
        throw new Error(`Interrupted at step ${steps}`, { cause });
      });
    }
    expect(steps).toBeGreaterThan(1);
  });
}
