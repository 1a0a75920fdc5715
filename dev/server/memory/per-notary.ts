const everywhere: Map<string, unknown>[] = [];

export const forgetEverywhere = (notaryId: string) => everywhere.forEach((values) => values.delete(notaryId));

/** Gives each notary a value of their own, made on first use. */
export function perNotary<Value>(empty: () => Value): (notaryId: string) => Value {
  const values = new Map<string, Value>();
  everywhere.push(values);
  return (notaryId) => {
    const value = values.get(notaryId) ?? empty();
    values.set(notaryId, value);
    return value;
  };
}
