/** Where several reads can be asked for in one request, in oRPC's batch format. */
export const BATCH_PATH = '/v1/batch';

export const MOST_BATCHED = 20;
