declare module 'rdf-canonize' {
  export function canonize(
    nQuads: string,
    options: {
      algorithm: 'RDFC-1.0';
      inputFormat: 'application/n-quads';
      createMessageDigest(): { update(text: string): void; digest(): string };
    },
  ): Promise<string>;
}
