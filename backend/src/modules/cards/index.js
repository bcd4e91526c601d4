export { createCardRepository } from './repository.js';
export { cardSchema, registerCardRoutes } from './routes.js';
export { cancelUndeliveredCards, deliverCard, listCards } from './service.js';
