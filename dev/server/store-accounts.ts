import express, { type Router } from 'express';

/** Where the fake app store remembers each buyer's purchase, for as long as the server runs. */
export function storeAccountRoutes(): Router {
  const proofs = new Map<string, string>();
  return express
    .Router()
    .get('/dev/store/:buyer', (request, response) => {
      response.type('text').send(proofs.get(request.params.buyer) ?? '');
    })
    .put('/dev/store/:buyer', express.text(), (request, response) => {
      proofs.set(request.params.buyer, request.body);
      response.sendStatus(204);
    });
}
